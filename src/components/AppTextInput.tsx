import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {useThemeColors} from '@/theme/useTheme';

import {MAX_FONT_SCALE} from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the app's typeface and colors, and no frame. */
export function AppTextInput({
  className,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      cursorColor={colors.personal}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // A line height would push single-line text off center on iOS.
      className={mergeClassNames(
        'min-w-0 p-0 font-regular text-[17px] text-text',
        className,
      )}
      {...inputProps}
    />
  );
}
