import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

/** Returns the theme for the system colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
