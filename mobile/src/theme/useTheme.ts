import { useSyncExternalStore } from 'react';
import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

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

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the styles once per theme and returns a hook that selects the current set. */
export function createThemedStyles<TStyles extends NamedStyles>(
  createStyles: (theme: Theme) => TStyles,
): () => TStyles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));

  return function useStyles(): TStyles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
