import {StackActions, useNavigation} from '@react-navigation/native';
import {nanoid} from 'nanoid';
import {useState} from 'react';

import type {PinPickerController} from '@/components/map/usePinPicker';
import {showToast} from '@/components/showToast';
import {useOpenPlace} from '@/hooks/useOpenPlace';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import type {Coordinates} from '@/models/coordinates';
import {isSamePosition} from '@/models/geometry';
import type {PlaceAddress} from '@/models/savedPlace';
import type {StackRoutes} from '@/navigation/routes';
import {savePlace} from '@/services/placeService';

interface PlaceCreation {
  createPlace: () => Promise<void>;
  isPositionMissing: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Saves a typed address at the picker's position, then replaces the form with its Place Detail. */
export function usePlaceCreation(
  {stateCode, typedAddress}: StackRoutes['AddPlacePosition'],
  picker: PinPickerController,
): PlaceCreation {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const [placeId] = useState(() => nanoid());
  const [refusedCoordinates, setRefusedCoordinates] =
    useState<Coordinates | null>(null);
  const saveMutation = useServiceMutation(savePlace, {
    onSuccess: (_, {address}) => {
      navigation.dispatch(StackActions.popToTop());
      openPlace(address);
      showToast('Place saved');
    },
  });

  async function createPlace(): Promise<void> {
    const {coordinates, isPositioned} = await picker.readPosition();
    setRefusedCoordinates(isPositioned ? null : coordinates);
    if (!isPositioned) {
      return;
    }
    const {customName, ...addressParts} = typedAddress;
    const address: PlaceAddress = {
      ...addressParts,
      id: placeId,
      unitNumber: typedAddress.unitNumber || null,
      postcode: typedAddress.postcode || null,
      stateCode,
      addressLat: coordinates.lat,
      addressLon: coordinates.lon,
      providerRef: null,
    };
    saveMutation.mutate({
      address,
      changes: customName ? {customName} : undefined,
    });
  }

  return {
    createPlace,
    isPositionMissing:
      refusedCoordinates !== null &&
      isSamePosition(refusedCoordinates, picker.coordinates),
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    hasSaveFailed: saveMutation.isError,
  };
}
