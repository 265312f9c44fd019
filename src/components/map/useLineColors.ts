import {useThemeColors, useThemeName} from '@/theme/useTheme';

import type {EntranceLayer} from '../EntrancePin';

/** Colors for thin lines on a map. The marker colors lack contrast on a dark one. */
export function useLineColors(): Record<EntranceLayer | 'address', string> {
  const colors = useThemeColors();
  const isDarkTheme = useThemeName() === 'dark';
  return {
    personal: isDarkTheme ? colors.personal : colors.personalMarker,
    community: isDarkTheme ? colors.community : colors.communityMarker,
    address: colors.textSecondary,
  };
}
