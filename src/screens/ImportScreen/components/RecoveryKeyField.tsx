import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {
  Platform,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

import {AppText} from '@/components/AppText';
import {RECOVERY_KEY_FONT_FAMILY} from '@/components/backup/recoveryKeyFont';
import {FormTextField} from '@/components/FormTextField';
import {normalizeRecoveryKey, RECOVERY_KEY_LENGTH} from '@/models/recoveryKey';

// Fits a whole key with its hyphens, so that the user can check it without scrolling.
const FONT_SIZE_PER_WINDOW_DP = 14 / 320;
const MAX_FONT_SIZE = 17;

// Latin keyboards. Android's also has a row of digits and does not learn the text.
const KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
} as const);

interface RecoveryKeyFieldProps extends Pick<ViewProps, 'onLayout'> {
  control: Control<{recoveryKey: string}>;
  onSubmit: () => void;
}

export function RecoveryKeyField({
  control,
  onSubmit,
  onLayout,
}: RecoveryKeyFieldProps): ReactElement {
  const typedKey = useWatch({control, name: 'recoveryKey'});
  const {width} = useWindowDimensions();
  const fontSize = Math.min(width * FONT_SIZE_PER_WINDOW_DP, MAX_FONT_SIZE);
  return (
    <View className="gap-1.5" onLayout={onLayout}>
      <FormTextField
        control={control}
        name="recoveryKey"
        label="Recovery key"
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
        style={{fontFamily: RECOVERY_KEY_FONT_FAMILY, fontSize}}
      />
      <AppText variant="caption" color="textSecondary">
        {normalizeRecoveryKey(typedKey).length} of {RECOVERY_KEY_LENGTH}{' '}
        characters. Capitals, spaces and hyphens do not matter.
      </AppText>
    </View>
  );
}
