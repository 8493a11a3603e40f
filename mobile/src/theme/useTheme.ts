import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns the theme for the system color scheme. */
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, getTheme);
}
