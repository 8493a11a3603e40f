import { useEffect, useState } from 'react';

type DialogState<TValue> =
  { isOpen: true; value: TValue } | { isOpen: false; onClosed?: () => void };

type DialogControl<TValue> = DialogState<TValue> & {
  /** value is the dialog's subject, such as the member to remove. */
  open: (value: TValue) => void;
  /** Calls onClosed once the dialog has unmounted. */
  close: (onClosed?: () => void) => void;
};

/**
 * Holds the state of one dialog or sheet. Each is open while it is mounted, so its state starts
 * afresh on every opening: `{dialog.isOpen && <ConfirmDialog onClose={dialog.close} />}`.
 */
export function useDialogControl<TValue = void>(): DialogControl<TValue> {
  const [state, setState] = useState<DialogState<TValue>>({ isOpen: false });

  useEffect(() => {
    if (!state.isOpen) state.onClosed?.();
  }, [state]);

  return {
    ...state,
    open: (value) => setState({ isOpen: true, value }),
    // As a native event handler, close receives the event in place of onClosed.
    close: (onClosed) =>
      setState({ isOpen: false, onClosed: typeof onClosed === 'function' ? onClosed : undefined }),
  };
}
