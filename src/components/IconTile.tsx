import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from './AppIcon';
import {TONE_STYLES, type Tone} from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  /** The size for empty states. */
  isLarge?: boolean;
}

export function IconTile({
  icon,
  tone,
  isLarge = false,
}: IconTileProps): ReactElement {
  const {color, className} = TONE_STYLES[tone];
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        isLarge ? 'h-16 w-16 rounded-panel' : 'h-11 w-11 rounded-control',
        className,
      )}>
      <AppIcon icon={icon} color={color} size={isLarge ? 30 : 22} />
    </View>
  );
}
