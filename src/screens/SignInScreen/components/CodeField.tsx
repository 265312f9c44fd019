import {range} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {AppTextInput} from '@/components/AppTextInput';
import {extractSignInCode, SIGN_IN_CODE_LENGTH} from '@/models/signIn';
import {mergeClassNames} from '@/theme/mergeClassNames';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One input over a box for each digit, so that paste and autofill fill them all. */
export function CodeField({
  code,
  isInvalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(SIGN_IN_CODE_LENGTH).map(index => (
          <View
            key={index}
            className={mergeClassNames(
              'min-h-16 flex-1 items-center justify-center rounded-control border-2 border-control bg-control',
              isFocused &&
                index === code.length &&
                'border-personal bg-surface',
              isInvalid && 'border-danger',
            )}>
            <AppText variant="display" maxFontSizeMultiplier={1.4}>
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={text => onChange(extractSignInCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        // Paste is not offered with `caretHidden`, nor on iOS with zero opacity.
        // The text is so small that a tap always puts the caret at its end.
        className="absolute h-full w-full text-[1px] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
