import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconTile} from './IconTile';
import type {Tone} from './tones';

export interface InfoRowProps {
  icon?: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
}

/** A static explanation beside an icon tile. */
export function InfoRow({
  icon,
  title,
  description,
  tone = 'personal',
}: InfoRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}
