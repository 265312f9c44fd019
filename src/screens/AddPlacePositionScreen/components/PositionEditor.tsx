import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabeledButton} from '@/components/LabeledButton';
import {PinPicker} from '@/components/map/PinPicker';
import {PositionStatusBanner} from '@/components/map/PositionStatusBanner';
import {usePinPicker} from '@/components/map/usePinPicker';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {formatFullAddress} from '@/models/addressFormats';
import type {StackRoutes} from '@/navigation/routes';
import type {MapCamera} from '@/platform/map';
import {RADII} from '@/theme/tokens';

import {usePlaceCreation} from '../usePlaceCreation';

const MAP_TEXT = {
  instruction:
    'Zoom in and drag the map to the building, or use your location.',
  missingPosition:
    'It needs a position. Zoom in to the building and drag the map, or use your location.',
};
const NO_MAP_TEXT = {
  instruction: 'Without the map, use your location to position it.',
  missingPosition:
    'It needs a position, from your location or from the map. The address you typed is kept.',
};

type PositionEditorProps = StackRoutes['AddPlacePosition'] & {
  initialCamera: MapCamera;
};

export function PositionEditor({
  stateCode,
  typedAddress,
  initialCamera,
}: PositionEditorProps): ReactElement {
  const picker = usePinPicker({
    initialCoordinates: initialCamera.center,
    initialZoom: initialCamera.zoom,
  });
  const creation = usePlaceCreation({stateCode, typedAddress}, picker);
  const text = picker.display.isDiagramVisible ? NO_MAP_TEXT : MAP_TEXT;
  return (
    <ScreenContainer>
      <ScreenHeader
        title="Add a place"
        accessory={
          <AppText variant="label" color="textSecondary">
            Step 2 of 2
          </AppText>
        }
      />
      <PinPicker
        picker={picker}
        bottomInset={RADII.panel}
        className="-mb-6 flex-1">
        <View className="absolute inset-x-4 top-3">
          <PositionStatusBanner picker={picker} />
        </View>
      </PinPicker>
      <View className="max-h-[55%] rounded-t-panel bg-surface pt-gutter">
        <ScreenScrollView contentContainerClassName="pb-2">
          <AppText variant="headline" numberOfLines={2}>
            {formatFullAddress({...typedAddress, stateCode})}
          </AppText>
          {creation.isPositionMissing ? (
            <StatusBanner
              tone="warning"
              message={text.missingPosition}
              className="mt-2"
            />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {text.instruction}
            </AppText>
          )}
        </ScreenScrollView>
        <ScreenFooter>
          {creation.hasSaveFailed && <SaveErrorBanner />}
          <LabeledButton
            label="Save place"
            isLoading={creation.isSaving}
            onPress={creation.createPlace}
          />
        </ScreenFooter>
      </View>
    </ScreenContainer>
  );
}
