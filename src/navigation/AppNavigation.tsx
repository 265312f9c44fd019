import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {mapValues} from 'es-toolkit';
import type {ReactElement} from 'react';

import {SheetHost} from '@/modals/SheetHost';
import {THEME_COLORS} from '@/theme/tokens';
import {useThemeName} from '@/theme/useTheme';

import {StackNavigator} from './StackNavigator';

const NAVIGATION_THEMES = mapValues(
  THEME_COLORS,
  (colors, themeName): Theme => ({
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: {
      primary: colors.personal,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  }),
);

export function AppNavigation(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useThemeName()]}>
      <SheetHost>
        <StackNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}
