import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatCoordinates} from '@/models/coordinates';

import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {AddressMarker} from './AddressMarker';
import type {PinPickerController} from './usePinPicker';

/** Replaces the diagram for a picker that has no address to measure from. */
export function LocationOnlyNotice({
  picker,
}: {
  picker: PinPickerController;
}): ReactElement {
  return (
    <View className="flex-1 items-center justify-center px-16">
      {picker.hasMoved ? (
        <AddressMarker />
      ) : (
        <AppIcon icon={MapPinOff} color="textSecondary" size={30} />
      )}
      <AppText
        variant="headline"
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {picker.hasMoved ? 'Position set' : 'Map unavailable'}
      </AppText>
      {picker.hasMoved && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}>
          {formatCoordinates(picker.coordinates)}
        </AppText>
      )}
    </View>
  );
}
