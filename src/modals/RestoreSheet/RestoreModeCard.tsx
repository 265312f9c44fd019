import type {ReactElement} from 'react';
import {View} from 'react-native';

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
      <View
        className={mergeClassNames(
          'mt-px h-[22px] w-[22px] items-center justify-center rounded-full border-2',
          isSelected ? 'border-personal' : 'border-textSecondary',
        )}>
        {isSelected && <View className="h-3 w-3 rounded-full bg-personal" />}
      </View>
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
