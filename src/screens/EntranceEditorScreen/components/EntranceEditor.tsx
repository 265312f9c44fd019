import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import {LabeledButton} from '@/components/LabeledButton';
import {MAP_TOOLBAR_HEIGHT} from '@/components/map/MapToolbar';
import {PinPicker} from '@/components/map/PinPicker';
import {usePinPicker} from '@/components/map/usePinPicker';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showToast} from '@/components/showToast';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import {FarFromAddressSheet} from '@/modals/FarFromAddressSheet';
import type {Coordinates} from '@/models/coordinates';
import {calculateZoomToInclude} from '@/models/mapCamera';
import type {PinnedEntrance} from '@/models/personalEntrance';
import {getAddressCoordinates, type PlaceAddress} from '@/models/savedPlace';
import {mergeClassNames} from '@/theme/mergeClassNames';
import {RADII} from '@/theme/tokens';

import {useEntranceForm} from '../useEntranceForm';
import {EditorToolbar} from './EditorToolbar';
import {EntranceLabelField} from './EntranceLabelField';
import {PinReadout} from './PinReadout';
import {RemoveEntranceSheet} from './RemoveEntranceSheet';

interface EntranceEditorProps {
  address: PlaceAddress;
  /** Read once, so that the controls do not change while the screen closes after a save. */
  initialEntrance: PinnedEntrance | null;
  initialCoordinates?: Coordinates;
}

export function EntranceEditor({
  address,
  initialEntrance,
  initialCoordinates,
}: EntranceEditorProps): ReactElement {
  const navigation = useNavigation();
  const [entrance] = useState(initialEntrance);
  const topInset = useSafeAreaInsets().top + MAP_TOOLBAR_HEIGHT;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [successMessage, setSuccessMessage] = useState<string | null>(null);
  const addressCoordinates = getAddressCoordinates(address);
  const startCoordinates = initialCoordinates ?? entrance ?? addressCoordinates;
  const picker = usePinPicker({
    initialCoordinates: startCoordinates,
    initialZoom: calculateZoomToInclude(startCoordinates, addressCoordinates),
  });
  const form = useEntranceForm({
    address,
    initialLabel: entrance?.label ?? '',
    picker,
    onSaved: () => setSuccessMessage('Entrance saved'),
  });

  useEffect(() => {
    if (successMessage) {
      navigation.goBack();
      showToast(successMessage);
    }
  }, [navigation, successMessage]);

  return (
    <ScreenContainer isUnderStatusBar>
      <PinPicker
        picker={picker}
        entrance={{
          layer: 'personal',
          address: addressCoordinates,
        }}
        topInset={topInset}
        bottomInset={RADII.panel}
        className="-mb-6 flex-1">
        <EditorToolbar picker={picker} />
      </PinPicker>
      <View
        className={mergeClassNames(
          'rounded-t-panel bg-surface pt-gutter',
          isKeyboardVisible ? 'max-h-[65%]' : 'max-h-[47%]',
        )}>
        <ScreenScrollView contentContainerClassName="gap-3 pb-0">
          {form.hasSaveFailed && <SaveErrorBanner />}
          {!isKeyboardVisible && (
            <PinReadout pin={picker.coordinates} address={addressCoordinates} />
          )}
          <EntranceLabelField control={form.control} />
        </ScreenScrollView>
        <ScreenFooter>
          <View className="flex-row gap-2.5">
            {entrance && (
              <IconButton
                icon={Trash2}
                color="danger"
                label="Remove my entrance"
                onPress={() => setIsConfirmingRemoval(true)}
                className="h-14 w-14 self-center rounded-control bg-control"
              />
            )}
            <LabeledButton
              label="Save my entrance"
              maxFontSizeMultiplier={1.25}
              isLoading={form.isSaving}
              onPress={form.submitEntrance}
              className="flex-1"
            />
          </View>
        </ScreenFooter>
      </View>
      <FarFromAddressSheet
        isOpen={form.isConfirmingDistance}
        pin={picker.coordinates}
        address={addressCoordinates}
        confirmLabel="Save anyway"
        onConfirm={form.confirmDistance}
        onCancel={form.cancelConfirmation}
      />
      <RemoveEntranceSheet
        isOpen={isConfirmingRemoval}
        placeId={address.id}
        onClose={() => setIsConfirmingRemoval(false)}
        onRemoved={() => setSuccessMessage('Entrance removed')}
      />
      <DiscardChangesGuard
        hasChanges={form.hasChanges && successMessage === null}
        message="Your changes to the pin and its label are not saved."
      />
    </ScreenContainer>
  );
}
