import {useColorScheme} from 'react-native';

import {THEME_COLORS, type ThemeColors, type ThemeName} from './tokens';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Color values for props that cannot take a class name, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
