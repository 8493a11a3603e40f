import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { UnsavedChangesDialog } from '@/components/organisms/UnsavedChangesDialog';

interface UnsavedChangesGuard {
  /** The screen must render it. */
  dialog: ReactNode;
  /** Lets the screen close without a prompt. Call it before navigating after a save. */
  allowNavigation: () => void;
}

/** Defers any action that would close the screen until the user confirms discarding the changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isNavigationAllowedRef = useRef(false);
  const dialog = useDialogControl<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isNavigationAllowedRef.current) navigation.dispatch(data.action);
    else dialog.open(data.action);
  });

  return {
    allowNavigation: () => {
      isNavigationAllowedRef.current = true;
    },
    dialog: dialog.isOpen && (
      <UnsavedChangesDialog
        onDiscard={() => dialog.close(() => navigation.dispatch(dialog.value))}
        onClose={dialog.close}
      />
    ),
  };
}
