import {nanoid} from 'nanoid';
import {useEffect, useState, type ReactElement} from 'react';

import {PendingReadScreen} from '@/components/PendingReadScreen';
import {usePlaceDetails} from '@/hooks/usePlaces';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {extractPlaceAddress} from '@/models/savedPlace';
import type {StackScreenProps} from '@/navigation/routes';
import {recordVisit} from '@/services/placeService';

import {PlaceOverview} from './components/PlaceOverview';

export function PlaceOverviewScreen({
  navigation,
  route,
}: StackScreenProps<'PlaceOverview'>): ReactElement {
  const {address} = route.params;
  const detailsQuery = usePlaceDetails(address.id);
  // A new id has no record, so the screen does not have to wait for its read.
  const [hasNewId, setHasNewId] = useState(false);
  const {mutate: runRecordVisit} = useServiceMutation(recordVisit);
  const savedPlaceId = detailsQuery.data?.place.id;

  useEffect(() => {
    if (savedPlaceId) {
      runRecordVisit(savedPlaceId);
    }
  }, [runRecordVisit, savedPlaceId]);

  // With the old id, a later edit would overwrite the deleted place's entrance or note.
  function assignNewId(): void {
    setHasNewId(true);
    navigation.setParams({address: {...address, id: nanoid()}});
  }

  if (detailsQuery.data === undefined && !hasNewId) {
    return (
      <PendingReadScreen title={address.addressLine} query={detailsQuery} />
    );
  }
  return (
    <PlaceOverview
      address={address}
      details={detailsQuery.data ?? null}
      onOpenDoor={door =>
        navigation.replace('PlaceOverview', {
          address: extractPlaceAddress(door),
        })
      }
      onUnsaved={assignNewId}
    />
  );
}
