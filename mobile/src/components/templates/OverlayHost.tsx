import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressErrorContext } from '../hooks/useDeduplicatedPress';
import { ShowToastContext, Toast, type ShowToast, type ToastContent } from '../molecules/Toast';
import { OverlayContainer } from './OverlayContainer';
import { SetOverlayEntryContext, type OverlayEntry } from './overlayContexts';

interface OverlayHostProps {
  /** Returns the text of the toast for a press action that rejected. */
  onPressError: (error: unknown) => string;
  children: ReactNode;
}

/** Draws sheets, dialogs and toasts above children, in the same native window. */
export function OverlayHost({ onPressError, children }: OverlayHostProps): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const activeEntry = entries.filter(({ isOpen }) => isOpen).at(-1);

  const setEntry = useCallback((entry: OverlayEntry) => {
    setEntries((currentEntries) =>
      currentEntries.some(({ id }) => id === entry.id)
        ? currentEntries.map((currentEntry) =>
            currentEntry.id === entry.id ? entry : currentEntry,
          )
        : [...currentEntries, entry],
    );
  }, []);

  const removeEntry = useCallback((entryId: string) => {
    setEntries((currentEntries) => currentEntries.filter(({ id }) => id !== entryId));
  }, []);

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );
  const hideToast = useCallback(() => setToast(null), []);
  const showPressError = useCallback(
    (error: unknown) => showToast(onPressError(error), 'danger'),
    [showToast, onPressError],
  );

  return (
    <SetOverlayEntryContext value={setEntry}>
      <ShowToastContext value={showToast}>
        <PressErrorContext value={showPressError}>
          <View style={styles.fill}>
            {/* Without collapsable, toggling aria-hidden would reparent the native screens. */}
            <View collapsable={false} aria-hidden={activeEntry !== undefined} style={styles.fill}>
              {children}
            </View>
            {entries.map((entry) => (
              <OverlayContainer
                key={entry.id}
                entry={entry}
                isActive={entry === activeEntry}
                onExited={removeEntry}
              />
            ))}
            {toast && <Toast content={toast} onExpired={hideToast} />}
          </View>
        </PressErrorContext>
      </ShowToastContext>
    </SetOverlayEntryContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
