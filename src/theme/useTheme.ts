import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';

import {THEME_COLORS, type ThemeColors, type ThemeName} from './tokens';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function getThemeName(): ThemeName {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useThemeName(): ThemeName {
  return useSyncExternalStore(subscribeToAppearance, getThemeName);
}

/** Color values for props that cannot take a class name, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
