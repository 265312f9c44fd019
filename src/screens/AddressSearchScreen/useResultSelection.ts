import {nanoid} from 'nanoid';
import {useState} from 'react';

import type {SearchResult} from '@/api/searchApi';
import {showToast} from '@/components/showToast';
import {listSavedDoors} from '@/database/placeSearchQueries';
import {useOpenPlace} from '@/hooks/useOpenPlace';
import {useServiceMutation} from '@/hooks/useServiceMutation';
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
  const doorLookup = useServiceMutation(({database}, result: SearchResult) =>
    listSavedDoors(database, result.providerRef),
  );

  function openDoor(
    savedDoors: PlaceSummary[],
    {addressLine, city, postcode, lat, lon, providerRef}: SearchResult,
  ): void {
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
    const door =
      savedDoors.length === 0
        ? newDoor
        : findUnambiguousDoor(savedDoors, unitNumber);
    if (door) {
      openPlace(door);
    } else {
      setDoorChoice({savedDoors, newDoor});
      setIsChoosingDoor(true);
    }
  }

  return {
    selectResult: result =>
      doorLookup.mutate(result, {
        onSuccess: openDoor,
        onError: () =>
          showToast('Could not read your saved places. Try again.'),
      }),
    doorChoice,
    isChoosingDoor,
    closeDoorChoice: () => setIsChoosingDoor(false),
  };
}
