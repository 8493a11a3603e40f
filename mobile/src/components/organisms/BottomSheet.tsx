import type { ReactElement } from 'react';
import { Overlay } from '../templates/Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Children mount on opening and render in OverlayHost, where navigation hooks are unavailable. */
export function BottomSheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Overlay onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
