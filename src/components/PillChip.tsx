import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {PressableSurface} from './PressableSurface';

interface PillChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isSelected?: boolean;
}

/** A 40 dp pill inside a 48 dp touch target. */
export function PillChip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
}: PillChipProps): ReactElement {
  const color = isSelected ? 'surface' : 'text';
  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="py-1">
      <View
        className={mergeClassNames(
          'min-h-10 flex-row items-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-text bg-text' : 'border-border bg-transparent',
        )}>
        {icon && <AppIcon icon={icon} color={color} size={16} />}
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
        {trailingIcon && (
          <AppIcon icon={trailingIcon} color={color} size={16} />
        )}
      </View>
    </PressableSurface>
  );
}
