import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {FieldError} from '@/components/FieldError';
import {FormTextField} from '@/components/FormTextField';
import {LabeledButton} from '@/components/LabeledButton';
import {PinPicker} from '@/components/map/PinPicker';
import {PositionStatusBanner} from '@/components/map/PositionStatusBanner';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {useSettings} from '@/hooks/useSettings';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import {FarFromAddressSheet} from '@/modals/FarFromAddressSheet';
import type {Coordinates} from '@/models/coordinates';
import {MAX_PIN_LABEL_LENGTH} from '@/models/personalEntrance';
import {containsSensitiveText} from '@/models/sensitiveText';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {useContributeForm, type ContributeTarget} from '../useContributeForm';
import {StartFromEntranceButton} from './StartFromEntranceButton';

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
  const isSignedOut = useSettings().uid === null;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <>
      {/* The map gives up its height first, so that the label stays above the keyboard. */}
      <PinPicker
        picker={picker}
        entrance={{
          layer: 'community',
          address: addressCoordinates,
          previousPin: targetPin,
        }}
        className={mergeClassNames(
          'mx-gutter mt-1 h-[300px] shrink-[100] rounded-card',
          !isKeyboardVisible && 'min-h-[220px]',
        )}>
        {entranceCoordinates && !isKeyboardVisible && (
          <StartFromEntranceButton
            onPress={() => picker.movePinTo(entranceCoordinates)}
          />
        )}
      </PinPicker>
      <ScreenScrollView contentContainerClassName="gap-3 pb-1 pt-3">
        {!isKeyboardVisible && <PositionStatusBanner picker={picker} />}
        <FormTextField
          control={form.control}
          name="label"
          label="Public label (optional)"
          placeholder="Such as “Side door”"
          maxCharacterCount={MAX_PIN_LABEL_LENGTH}
          enterKeyHint="done"
        />
        {containsSensitiveText(form.label) && (
          <StatusBanner
            tone="warning"
            icon={ShieldAlert}
            message="Everyone can see this label. Don’t share door codes, passwords or alarm details."
          />
        )}
        <StatusBanner
          tone="success"
          icon={ShieldCheck}
          message="Your private notes are not sent. Only this pin and label are shared."
        />
      </ScreenScrollView>
      <ScreenFooter>
        {form.draftError ? <FieldError message={form.draftError} /> : null}
        {form.hasStorageError && !isSignedOut && <SaveErrorBanner />}
        {isSignedOut && !form.isSending && (
          <StatusBanner
            tone="danger"
            message="You were signed out. Close this sheet and sign in again to contribute."
          />
        )}
        <LabeledButton
          label={targetPin ? 'Send correction' : 'Share entrance'}
          isLoading={form.isSending}
          isDisabled={isSignedOut}
          onPress={form.submitForm}
        />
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
