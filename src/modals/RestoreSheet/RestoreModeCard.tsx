import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressableSurface} from '@/components/PressableSurface';
import {mergeClassNames} from '@/theme/mergeClassNames';

interface RestoreModeCardProps {
  title: string;
  description: string;
  warning?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RestoreModeCard({
  title,
  description,
  warning,
  isSelected,
  onSelect,
}: RestoreModeCardProps): ReactElement {
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={mergeClassNames(
        'flex-row gap-3 rounded-card border border-border px-4 py-3.5',
        isSelected && 'border-personal bg-personalTint',
      )}>
      <AppIcon
        icon={isSelected ? CircleDot : Circle}
        color={isSelected ? 'personal' : 'textSecondary'}
      />
      <View className="flex-1">
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
        {warning ? (
          <AppText variant="label" color="danger">
            {warning}
          </AppText>
        ) : null}
      </View>
    </PressableSurface>
  );
}
