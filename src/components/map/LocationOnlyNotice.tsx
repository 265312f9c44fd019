import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatCoordinates} from '@/models/coordinates';

import {AppText} from '../AppText';
import {AddressMarker} from './AddressMarker';
import type {PinPickerController} from './usePinPicker';

/** Replaces the diagram for a picker that has no address to measure from. */
export function LocationOnlyNotice({
  picker,
}: {
  picker: PinPickerController;
}): ReactElement {
  const title = picker.display.isFallback
    ? 'Map unavailable'
    : 'No position yet';
  return (
    <View className="flex-1 items-center justify-center px-16 pb-14">
      <AddressMarker />
      <AppText
        variant="headline"
        maxFontSizeMultiplier={1.3}
        className="pt-1 text-center">
        {picker.hasMoved ? 'Position set' : title}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {picker.hasMoved
          ? formatCoordinates(picker.coordinates)
          : 'Use your location while you are at the building.'}
      </AppText>
    </View>
  );
}
