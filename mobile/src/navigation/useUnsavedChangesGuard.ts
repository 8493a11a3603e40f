import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { UnsavedChangesDialogProps } from '@/components/organisms/UnsavedChangesDialog';

interface UnsavedChangesGuard {
  dialogProps: UnsavedChangesDialogProps;
  /** Lets the screen close without a prompt. Call it before navigating after a save. */
  allowNavigation: () => void;
}

/** Defers any action that would close the screen until the user confirms discarding the changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isNavigationAllowedRef = useRef(false);
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isNavigationAllowedRef.current) navigation.dispatch(data.action);
    else setDeferredAction(data.action);
  });

  return {
    allowNavigation: () => {
      isNavigationAllowedRef.current = true;
    },
    dialogProps: {
      isOpen: deferredAction !== null,
      onKeepEditing: () => setDeferredAction(null),
      onDiscard: () => {
        setDeferredAction(null);
        if (deferredAction) navigation.dispatch(deferredAction);
      },
    },
  };
}
