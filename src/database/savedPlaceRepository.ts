import {
  createFilterText,
  createNameSortKey,
  createPlaceSearchText,
} from '@/models/placeIndexText';
import {
  getAddressCoordinates,
  savedPlaceSchema,
  type SavedPlace,
} from '@/models/savedPlace';
import {calculateUnitVector} from '@/models/unitVector';
import type {SqlExecutor} from '@/platform/sql';

import {executeWithValues, selectNumber, upsertRows} from './statements';

export const SAVED_PLACE_COLUMNS = Object.keys(savedPlaceSchema.shape)
  .map(column => `savedPlaces.${column} AS ${column}`)
  .join(', ');

export type SavedPlaceRow = Omit<SavedPlace, 'favorite'> & {favorite: number};

export function parseSavedPlaceRow(row: SavedPlaceRow): SavedPlace {
  return {...row, favorite: row.favorite === 1};
}

/** Also finds a place that is in Recently deleted. */
export async function findSavedPlace(
  executor: SqlExecutor,
  placeId: string,
): Promise<SavedPlace | null> {
  const [row] = await executor.execute<SavedPlaceRow>(
    `SELECT ${SAVED_PLACE_COLUMNS} FROM savedPlaces WHERE id = ?`,
    [placeId],
  );
  return row ? parseSavedPlaceRow(row) : null;
}

/** Excludes the places in Recently deleted. */
export function countActivePlaces(executor: SqlExecutor): Promise<number> {
  // An unfiltered count(*) reads page headers only; a filtered one visits each row.
  return selectNumber(
    executor,
    `SELECT (SELECT count(*) FROM savedPlaces)
      - (SELECT count(*) FROM savedPlaces WHERE deletedAt IS NOT NULL)`,
  );
}

export async function upsertSavedPlaces(
  executor: SqlExecutor,
  places: readonly SavedPlace[],
): Promise<void> {
  const rows = savedPlaceSchema
    .array()
    .parse(places)
    .map(place => ({
      ...place,
      ...calculateUnitVector(getAddressCoordinates(place)),
      favorite: Number(place.favorite),
      nameSortKey: createNameSortKey(place.customName),
      searchText: createPlaceSearchText(place),
    }));
  await upsertRows(executor, 'savedPlaces', rows);
}

export async function updateLastVisitedAt(
  executor: SqlExecutor,
  placeId: string,
  lastVisitedAt: string,
): Promise<void> {
  await executor.execute(
    'UPDATE savedPlaces SET lastVisitedAt = ? WHERE id = ?',
    [lastVisitedAt, placeId],
  );
}

/** Copies the words of entrance labels or notes to their places, for the Saved filter. */
export async function updateFilterTexts(
  executor: SqlExecutor,
  column: 'entranceFilterText' | 'noteFilterText',
  sources: readonly {placeId: string; text: string}[],
): Promise<void> {
  await executeWithValues(
    executor,
    sources.map(({placeId, text}) => [placeId, createFilterText(text)]),
    valuesClause => `WITH sources (placeId, filterText) AS (${valuesClause})
      UPDATE savedPlaces SET ${column} = filterText FROM sources WHERE id = placeId`,
  );
}
