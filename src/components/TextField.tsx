import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {CharacterCounter} from './CharacterCounter';
import {FieldError} from './FieldError';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, for the form's schema to refuse. */
  maxCharacterCount?: number;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  maxCharacterCount,
  className,
  onFocus,
  onBlur,
  onLayout,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View onLayout={onLayout} className={mergeClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        className={mergeClassNames(
          'flex-row items-center gap-3 rounded-control border-2 border-control bg-control px-3.5',
          isFocused && 'border-personal',
          errorMessage && 'border-danger',
        )}>
        <AppTextInput
          aria-label={label}
          className="min-h-12 flex-1"
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {maxCharacterCount !== undefined && (
          <CharacterCounter
            text={inputProps.value}
            maxCharacterCount={maxCharacterCount}
          />
        )}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
