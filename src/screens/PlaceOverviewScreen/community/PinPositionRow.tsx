import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {TextAction} from '@/components/TextAction';
import {formatCoordinates, type Coordinates} from '@/models/coordinates';
import {extractPlaceAddress, type PlaceAddress} from '@/models/savedPlace';

interface PinPositionRowProps {
  address: PlaceAddress;
  pin: Coordinates;
}

/** Its action saves nothing: only the Entrance Editor writes the personal entrance. */
export function PinPositionRow({
  address,
  pin,
}: PinPositionRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-between gap-3 pt-0.5">
      <AppText variant="caption">{formatCoordinates(pin)}</AppText>
      <TextAction
        label="Use as my entrance"
        onPress={() =>
          navigation.navigate('EntranceEditor', {
            address: extractPlaceAddress(address),
            initialCoordinates: {lat: pin.lat, lon: pin.lon},
          })
        }
      />
    </View>
  );
}
