import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {FieldError} from '@/components/FieldError';
import {FormTextField} from '@/components/FormTextField';
import {LabeledButton} from '@/components/LabeledButton';
import {PinPicker} from '@/components/map/PinPicker';
import {PositionStatusBanner} from '@/components/map/PositionStatusBanner';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {useScrollIntoView} from '@/hooks/useScrollIntoView';
import {useSettings} from '@/hooks/useSettings';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import {FarFromAddressSheet} from '@/modals/FarFromAddressSheet';
import type {Coordinates} from '@/models/coordinates';
import {MAX_PIN_LABEL_LENGTH} from '@/models/personalEntrance';
import {containsSensitiveText} from '@/models/sensitiveText';

import {useContributeForm, type ContributeTarget} from '../useContributeForm';
import {useIsHeightLimited} from '../useIsHeightLimited';
import {PrivacyBanner} from './PrivacyBanner';
import {StartFromEntranceButton} from './StartFromEntranceButton';

// In a lower map, the controls would cover the pin.
const MIN_MAP_HEIGHT_DP = 180;

interface ContributeFormProps extends ContributeTarget {
  /** Only the position: the private label and the note never reach this form. */
  entranceCoordinates: Coordinates | null;
}

export function ContributeForm({
  entranceCoordinates,
  ...target
}: ContributeFormProps): ReactElement {
  const {addressCoordinates, targetPin} = target;
  const {picker, ...form} = useContributeForm(target);
  const navigation = useNavigation();
  const needsSignIn = useSettings().uid === null && !form.isSending;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isLabelSensitive = containsSensitiveText(form.label);
  const {scrollViewProps, onTargetLayout} = useScrollIntoView({
    isEnabled: isLabelSensitive || isKeyboardVisible,
  });
  const minMapHeightDp = isKeyboardVisible ? 0 : MIN_MAP_HEIGHT_DP;
  const isHeightLimited = useIsHeightLimited(minMapHeightDp);
  return (
    <>
      {/* The map shrinks first, so that the label stays above the keyboard. */}
      <View
        style={{minHeight: minMapHeightDp}}
        className="mx-gutter mt-1 h-[300px] shrink-[100]">
        <PinPicker
          picker={picker}
          entrance={{
            layer: 'community',
            address: addressCoordinates,
            previousPin: targetPin,
          }}
          className="flex-1 rounded-card">
          {entranceCoordinates && !isKeyboardVisible && (
            <StartFromEntranceButton
              onPress={() => picker.movePinTo(entranceCoordinates)}
            />
          )}
        </PinPicker>
      </View>
      <ScreenScrollView
        {...scrollViewProps}
        contentContainerClassName="gap-3 pb-1 pt-3">
        {!isKeyboardVisible && <PositionStatusBanner picker={picker} />}
        <View onLayout={onTargetLayout} className="gap-3">
          <FormTextField
            control={form.control}
            name="label"
            label="Public label (optional)"
            isLabelHidden={isHeightLimited}
            placeholder={
              isHeightLimited ? 'Public label' : 'Such as “Side door”'
            }
            maxCharacterCount={MAX_PIN_LABEL_LENGTH}
            enterKeyHint="done"
          />
          <PrivacyBanner
            isLabelSensitive={isLabelSensitive}
            isCompact={isHeightLimited}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        {needsSignIn ? (
          <>
            <FieldError message="You were signed out." />
            <LabeledButton
              label="Sign in to send"
              onPress={() => navigation.navigate('SignIn')}
            />
          </>
        ) : (
          <>
            {form.draftError ? <FieldError message={form.draftError} /> : null}
            {form.hasStorageError && <SaveErrorBanner />}
            <LabeledButton
              label={targetPin ? 'Send correction' : 'Share entrance'}
              isLoading={form.isSending}
              maxFontSizeMultiplier={1.5}
              onPress={form.submitForm}
            />
          </>
        )}
      </ScreenFooter>
      <FarFromAddressSheet
        isOpen={form.isConfirmingDistance}
        pin={picker.coordinates}
        address={addressCoordinates}
        confirmLabel="Send anyway"
        onConfirm={form.confirmDistance}
        onCancel={form.cancelConfirmation}
      />
      <DiscardChangesGuard
        hasChanges={form.hasUnsentChanges}
        message="Your pin and label have not been sent."
      />
    </>
  );
}
