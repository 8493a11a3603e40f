import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkTheme, lightTheme, useTheme, type Theme } from './useTheme';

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
