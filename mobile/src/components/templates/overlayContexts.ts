import { createContext, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** Called for a tap on the scrim, Android Back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  /** False during the exit animation. */
  isOpen: boolean;
}

/** Adds the entry, or replaces the one that has its id. */
export const SetOverlayEntryContext = createContext<((entry: OverlayEntry) => void) | null>(null);

/** Runs from 0 (hidden) to 1 (open) for the enclosing overlay. */
export const OverlayProgressContext = createContext<SharedValue<number> | null>(null);
