import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Keyboard} from 'react-native';

import {extractPlaceAddress, type PlaceAddress} from '@/models/savedPlace';

export function useOpenPlace(): (place: PlaceAddress) => void {
  const navigation = useNavigation();
  return useCallback(
    place => {
      Keyboard.dismiss();
      navigation.navigate('PlaceOverview', {
        address: extractPlaceAddress(place),
      });
    },
    [navigation],
  );
}
