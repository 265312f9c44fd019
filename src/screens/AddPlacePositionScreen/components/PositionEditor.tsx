import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AddPlaceHeader} from '@/components/AddPlaceHeader';
import {AppText} from '@/components/AppText';
import {FieldError} from '@/components/FieldError';
import {LabeledButton} from '@/components/LabeledButton';
import {PinPicker} from '@/components/map/PinPicker';
import {PositionStatusBanner} from '@/components/map/PositionStatusBanner';
import {usePinPicker} from '@/components/map/usePinPicker';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {formatFullAddress} from '@/models/addressFormats';
import type {StackRoutes} from '@/navigation/routes';
import type {MapCamera} from '@/platform/map';
import {RADII} from '@/theme/tokens';

import {usePlaceCreation} from '../usePlaceCreation';

// Both take two lines: a change of height would shift the map during a drag.
const MAP_TEXT = {
  instruction:
    'Zoom in and drag the map to the building, or use your location.',
  missingPosition:
    'It needs a position. Zoom in and drag the map, or use your location.',
};
const NO_MAP_TEXT = {
  instruction:
    'Without the map, use your location while you are at the building.',
  missingPosition:
    'It needs a position from your location or the map. Your address is kept.',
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
      <AddPlaceHeader stepNumber={2} />
      <PinPicker
        picker={picker}
        bottomInset={RADII.panel}
        className="-mb-6 flex-1">
        <View className="absolute inset-x-4 top-3">
          <PositionStatusBanner picker={picker} />
        </View>
      </PinPicker>
      <View className="max-h-[40%] rounded-t-panel bg-surface pt-gutter">
        <ScreenScrollView contentContainerClassName="pb-2">
          <AppText
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {formatFullAddress({...typedAddress, stateCode})}
          </AppText>
          {creation.isPositionMissing ? (
            <FieldError message={text.missingPosition} />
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
