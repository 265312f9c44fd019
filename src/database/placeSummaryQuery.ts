import type {PlaceSummary} from '@/models/placeViews';
import type {SqlExecutor, SqlValue} from '@/platform/sql';

import {
  parseSavedPlaceRow,
  SAVED_PLACE_COLUMNS,
  type SavedPlaceRow,
} from './savedPlaceRepository';

const NOTE_EXCERPT_LENGTH = 120;

/** SQL over the columns of savedPlaces. Users' text belongs in `parameters`. */
export interface SqlFragment {
  sql: string;
  parameters?: readonly SqlValue[];
}

interface PlaceSelection {
  conditions: readonly SqlFragment[];
  order: SqlFragment;
  limit?: number;
  offset?: number;
}

type PlaceSummaryRow = SavedPlaceRow &
  Pick<PlaceSummary, 'entranceLabel' | 'noteExcerpt'> & {hasEntrance: number};

export const IS_ACTIVE_PLACE: SqlFragment = {sql: 'deletedAt IS NULL'};
export const LAST_VISITED_ORDER: SqlFragment = {sql: 'lastVisitedAt DESC, id'};

/** Selects list rows. Entrances and notes are joined only to the requested page. */
export async function selectPlaceSummaries(
  executor: SqlExecutor,
  {conditions, order, limit = -1, offset = 0}: PlaceSelection,
): Promise<PlaceSummary[]> {
  const orderParameters = order.parameters ?? [];
  const rows = await executor.execute<PlaceSummaryRow>(
    `SELECT ${SAVED_PLACE_COLUMNS},
      personalEntrances.lat IS NOT NULL AS hasEntrance,
      personalEntrances.label AS entranceLabel,
      nullif(substr(privateNotes.text, 1, ${NOTE_EXCERPT_LENGTH}), '') AS noteExcerpt
    FROM savedPlaces
    LEFT JOIN personalEntrances ON personalEntrances.placeId = id
    LEFT JOIN privateNotes ON privateNotes.placeId = id
    WHERE savedPlaces.rowid IN (
      SELECT rowid FROM savedPlaces
      WHERE ${conditions.map(({sql}) => `(${sql})`).join(' AND ')}
      ORDER BY ${order.sql} LIMIT ? OFFSET ?
    )
    ORDER BY ${order.sql}`,
    [
      ...conditions.flatMap(({parameters}) => parameters ?? []),
      ...orderParameters,
      limit,
      offset,
      ...orderParameters,
    ],
  );
  return rows.map(row => ({
    ...row,
    ...parseSavedPlaceRow(row),
    hasEntrance: row.hasEntrance === 1,
  }));
}
