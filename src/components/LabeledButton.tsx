import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {useThemeColors} from '@/theme/useTheme';

import {AppIcon} from './AppIcon';
import {AppText, MAX_FONT_SCALE, type TextColor} from './AppText';
import {PressableSurface} from './PressableSurface';

const VARIANT_STYLES = {
  primary: {className: 'bg-primary', color: 'onFill'},
  secondary: {className: 'bg-control', color: 'text'},
  raised: {className: 'bg-surfaceRaised', color: 'text'},
  outline: {className: 'border border-border', color: 'text'},
  danger: {className: 'bg-dangerFill', color: 'onFill'},
  link: {className: '', color: 'personal'},
} satisfies Record<string, {className: string; color: TextColor}>;

export interface LabeledButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where it needs more context. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_STYLES;
  /** 48 dp high instead of 56 dp. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function LabeledButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  className,
}: LabeledButtonProps): ReactElement {
  const colors = useThemeColors();
  const {color, className: variantClassName} = VARIANT_STYLES[variant];
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-control px-4 py-2',
        isCompact ? 'min-h-12' : 'min-h-14',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && (
        <AppIcon icon={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'headline'}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center">
        {label}
      </AppText>
    </PressableSurface>
  );
}
