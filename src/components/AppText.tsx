import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

const VARIANT_CLASS_NAMES = {
  display: 'font-bold text-display',
  title: 'font-bold text-title',
  headline: 'font-semibold text-headline',
  body: 'font-regular text-body',
  label: 'font-semibold text-caption',
  caption: 'font-regular text-caption',
  footnote: 'font-medium text-footnote',
};

// Written out because Tailwind generates only the class names that it finds in source.
const COLOR_CLASS_NAMES = {
  text: 'text-text',
  textSecondary: 'text-textSecondary',
  surface: 'text-surface',
  onFill: 'text-onFill',
  primary: 'text-primary',
  personal: 'text-personal',
  community: 'text-community',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export const MAX_FONT_SCALE = 2;

export type TextColor = keyof typeof COLOR_CLASS_NAMES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'text',
  className,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(
        VARIANT_CLASS_NAMES[variant],
        COLOR_CLASS_NAMES[color],
        className,
      )}
      {...textProps}
    />
  );
}
