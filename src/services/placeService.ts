import {assignNoteDraft} from '@/database/noteDraftRepository';
import {findPersonalEntrance} from '@/database/personalEntranceRepository';
import {findPrivateNote} from '@/database/privateNoteRepository';
import {
  findSavedPlace,
  updateLastVisitedAt,
  upsertSavedPlaces,
} from '@/database/savedPlaceRepository';
import {getDefaultPlaceName} from '@/models/addressFormats';
import {createAddressDraftKey} from '@/models/noteDraft';
import {isPinnedEntrance} from '@/models/personalEntrance';
import type {PlaceDetails} from '@/models/placeViews';
import type {PlaceAddress, SavedPlace} from '@/models/savedPlace';
import {getCurrentTimestamp, getNextUpdatedAt} from '@/models/timestamps';
import type {SqlExecutor} from '@/platform/sql';

import {hasChangedFields, runPlaceEdit} from './placeEdit';
import type {ServiceContext} from './serviceContext';

type PlaceChanges = Partial<Pick<SavedPlace, 'customName' | 'favorite'>>;

function createSavedPlace(address: PlaceAddress): SavedPlace {
  const createdAt = getCurrentTimestamp();
  return {
    ...address,
    customName: getDefaultPlaceName(address),
    favorite: false,
    lastVisitedAt: createdAt,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

/** Saves `address` under its default name unless it is saved already. */
export async function ensurePlaceSaved(
  transaction: SqlExecutor,
  address: PlaceAddress,
): Promise<SavedPlace> {
  const storedPlace = await findSavedPlace(transaction, address.id);
  if (storedPlace && storedPlace.deletedAt === null) {
    return storedPlace;
  }
  const place = storedPlace
    ? {...storedPlace, deletedAt: null}
    : createSavedPlace(address);
  await upsertSavedPlaces(transaction, [place]);
  if (!storedPlace) {
    await assignNoteDraft(transaction, createAddressDraftKey(place), place.id);
  }
  return place;
}

/** Saves `address` if necessary, then applies `changes` to it. */
export async function savePlace(
  context: ServiceContext,
  {address, changes = {}}: {address: PlaceAddress; changes?: PlaceChanges},
): Promise<void> {
  await runPlaceEdit(context, async transaction => {
    const place = await ensurePlaceSaved(transaction, address);
    if (hasChangedFields(place, changes)) {
      const updatedAt = getNextUpdatedAt(place.updatedAt);
      await upsertSavedPlaces(transaction, [{...place, ...changes, updatedAt}]);
    }
  });
}

/** Resolves to null for a place that is unsaved or in Recently deleted. */
export async function getPlaceDetails(
  {database}: ServiceContext,
  placeId: string,
): Promise<PlaceDetails | null> {
  const [place, entrance, note] = await Promise.all([
    findSavedPlace(database, placeId),
    findPersonalEntrance(database, placeId),
    findPrivateNote(database, placeId),
  ]);
  if (!place || place.deletedAt !== null) {
    return null;
  }
  return {
    place,
    entrance: isPinnedEntrance(entrance) ? entrance : null,
    note: note?.text ? note : null,
  };
}

/** A visit is not an edit: it changes neither `updatedAt` nor `dataRevision`. */
export async function recordVisit(
  context: ServiceContext,
  placeId: string,
): Promise<void> {
  await updateLastVisitedAt(context.database, placeId, getCurrentTimestamp());
  await context.notifyChange('places');
}
