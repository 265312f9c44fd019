import {nanoid} from 'nanoid';
import {useState} from 'react';

import type {SearchResult} from '@/api/searchApi';
import {showToast} from '@/components/showToast';
import {useOpenPlace} from '@/hooks/useOpenPlace';
import {useOtherDoorsLookup} from '@/hooks/useOtherDoors';
import {findUnambiguousDoor} from '@/models/doorSelection';
import type {PlaceSummary} from '@/models/placeViews';
import type {PlaceAddress} from '@/models/savedPlace';
import type {StateCode} from '@/models/usStates';

export interface DoorChoice {
  savedDoors: PlaceSummary[];
  newDoor: PlaceAddress;
}

interface ResultSelection {
  selectResult: (result: SearchResult) => void;
  /** Outlives `isChoosingDoor`, so that the sheet keeps its content while it closes. */
  doorChoice: DoorChoice | null;
  isChoosingDoor: boolean;
  closeDoorChoice: () => void;
}

/** Opens a search result, or asks which of its address's saved doors is meant. */
export function useResultSelection(
  stateCode: StateCode,
  unitNumber: string | null,
): ResultSelection {
  const openPlace = useOpenPlace();
  const [doorChoice, setDoorChoice] = useState<DoorChoice | null>(null);
  const [isChoosingDoor, setIsChoosingDoor] = useState(false);
  const doorLookup = useOtherDoorsLookup();

  function openDoor(savedDoors: PlaceSummary[], newDoor: PlaceAddress): void {
    const door =
      savedDoors.length === 0
        ? newDoor
        : findUnambiguousDoor(savedDoors, newDoor.unitNumber);
    if (door) {
      openPlace(door);
    } else {
      setDoorChoice({savedDoors, newDoor});
      setIsChoosingDoor(true);
    }
  }

  function selectResult({
    addressLine,
    city,
    postcode,
    lat,
    lon,
    providerRef,
  }: SearchResult): void {
    const newDoor = {
      id: nanoid(),
      addressLine,
      unitNumber,
      city,
      stateCode,
      postcode,
      addressLat: lat,
      addressLon: lon,
      providerRef,
    };
    doorLookup.mutate(newDoor, {
      onSuccess: openDoor,
      onError: () => showToast('Could not read your saved places. Try again.'),
    });
  }

  return {
    selectResult,
    doorChoice,
    isChoosingDoor,
    closeDoorChoice: () => setIsChoosingDoor(false),
  };
}
