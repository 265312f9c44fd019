import {useNavigation} from '@react-navigation/native';
import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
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
import {PrivacyBanner} from './PrivacyBanner';
import {StartFromEntranceButton} from './StartFromEntranceButton';

// The sheet without its map, at the default font scale.
const FORM_HEIGHT_DP = 340;
const MIN_MAP_HEIGHT_DP = {largeText: 150, regular: 200};

interface ContributeFormProps extends ContributeTarget {
  /** Only the position: the private label and the note never reach this form. */
  entranceCoordinates: Coordinates | null;
}

function useMinMapHeight(isKeyboardVisible: boolean): number {
  const {height, fontScale} = useWindowDimensions();
  const {largeText, regular} = MIN_MAP_HEIGHT_DP;
  return isKeyboardVisible
    ? 0
    : clamp(height - FORM_HEIGHT_DP * fontScale, largeText, regular);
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
  const minMapHeight = useMinMapHeight(isKeyboardVisible);
  return (
    <>
      {/* The map shrinks first, so that the label stays above the keyboard. */}
      <View
        style={{minHeight: minMapHeight}}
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
            placeholder="Such as “Side door”"
            maxCharacterCount={MAX_PIN_LABEL_LENGTH}
            enterKeyHint="done"
          />
          <PrivacyBanner isLabelSensitive={isLabelSensitive} />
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
        onCancel={form.cancelDistance}
      />
      <DiscardChangesGuard
        hasChanges={form.hasUnsentChanges}
        message="The pin and label you set here have not been sent."
      />
    </>
  );
}
