import {
  findPersonalEntrance,
  upsertPersonalEntrances,
} from '@/database/personalEntranceRepository';
import type {Coordinates} from '@/models/coordinates';
import {isPinnedEntrance} from '@/models/personalEntrance';
import type {PlaceAddress} from '@/models/savedPlace';
import {getNextUpdatedAt} from '@/models/timestamps';

import {hasChangedFields, runPlaceEdit} from './placeEdit';
import {ensurePlaceSaved} from './placeService';
import type {ServiceContext} from './serviceContext';

interface EntranceInput {
  address: PlaceAddress;
  coordinates: Coordinates;
  /** Empty for an entrance without a label. */
  label: string;
}

/** Stores the personal entrance, and saves its place in the same transaction. */
export async function saveEntrance(
  context: ServiceContext,
  {address, coordinates: {lat, lon}, label}: EntranceInput,
): Promise<void> {
  await runPlaceEdit(context, async transaction => {
    const {id: placeId} = await ensurePlaceSaved(transaction, address);
    const storedEntrance = await findPersonalEntrance(transaction, placeId);
    const fields = {lat, lon, label: label || null};
    if (hasChangedFields(storedEntrance, fields)) {
      const updatedAt = getNextUpdatedAt(storedEntrance?.updatedAt);
      await upsertPersonalEntrances(transaction, [
        {placeId, ...fields, updatedAt},
      ]);
    }
  });
}

export async function removeEntrance(
  context: ServiceContext,
  placeId: string,
): Promise<void> {
  await runPlaceEdit(context, async transaction => {
    const storedEntrance = await findPersonalEntrance(transaction, placeId);
    if (isPinnedEntrance(storedEntrance)) {
      const updatedAt = getNextUpdatedAt(storedEntrance.updatedAt);
      await upsertPersonalEntrances(transaction, [
        {placeId, lat: null, lon: null, label: null, updatedAt},
      ]);
    }
  });
}
