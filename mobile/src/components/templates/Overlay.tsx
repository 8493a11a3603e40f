import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { SetOverlayEntryContext } from './overlayContexts';

interface OverlayProps {
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Shows children in OverlayHost while mounted. They receive the host's contexts, not the caller's.
 * After an unmount, the host keeps the last children for the exit animation.
 */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const setEntry = useRequiredContext(SetOverlayEntryContext, 'SetOverlayEntryContext');

  // Runs before children mount, so an input of theirs can still take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A layout effect updates the host synchronously, which controlled text inputs require.
  useLayoutEffect(() => {
    const entry = { id, content: children, onDismiss };
    setEntry({ ...entry, isOpen: true });
    return () => setEntry({ ...entry, isOpen: false });
  }, [id, children, onDismiss, setEntry]);

  return null;
}
