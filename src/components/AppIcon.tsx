import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorToken} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function AppIcon({
  icon: Icon,
  color = 'text',
  size = 22,
  isFilled = false,
}: AppIconProps): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Icon
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        size={size}
      />
    </View>
  );
}
