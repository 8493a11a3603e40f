import { NavigationRouteContext, useRoute } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

interface UnsavedText {
  label: string;
  text: string;
}

/** The label of each field that holds typed text, by field name. */
export type TextLabels<TValues> = Partial<Record<keyof TValues, string>>;

/** A screen has at most one open form with textLabels. */
const textReadersByRouteKey = new Map<string, () => UnsavedText[]>();

/** Makes the edited fields of textLabels available to useUnsavedTexts while the form is mounted. */
export function useUnsavedTextSource<TValues extends FieldValues>(
  getValues: () => TValues,
  textLabels: TextLabels<TValues> | undefined,
): void {
  // A sheet can be rendered outside any screen, where useRoute throws.
  const routeKey = useContext(NavigationRouteContext)?.key;
  const [initialValues] = useState(() => ({ ...getValues() }));

  useEffect(() => {
    if (routeKey === undefined || textLabels === undefined) return;
    textReadersByRouteKey.set(routeKey, () =>
      Object.entries(textLabels).flatMap(([name, label]) => {
        const text = String(getValues()[name] ?? '');
        const isEdited = text !== initialValues[name] && text.trim() !== '';
        return label !== undefined && isEdited ? [{ label, text }] : [];
      }),
    );
    return () => {
      textReadersByRouteKey.delete(routeKey);
    };
  }, [getValues, initialValues, routeKey, textLabels]);
}

/**
 * Returns the unsaved text of the form that the calling component replaces on its screen. It is
 * read during the first render, which precedes the commit that unmounts the form.
 */
export function useUnsavedTexts(): UnsavedText[] {
  const { key: routeKey } = useRoute();
  const [unsavedTexts] = useState(() => textReadersByRouteKey.get(routeKey)?.() ?? []);
  return unsavedTexts;
}
