import type {PlaceSummary} from '@/models/placeViews';
import type {PlaceAddress} from '@/models/savedPlace';
import type {SqlExecutor} from '@/platform/sql';

import {IS_ACTIVE_PLACE, selectPlaceSummaries} from './placeSummaryQuery';

/** The other saved places at the same address, by name. */
export function listOtherDoors(
  executor: SqlExecutor,
  {id, providerRef, addressLat, addressLon}: PlaceAddress,
): Promise<PlaceSummary[]> {
  return selectPlaceSummaries(executor, {
    conditions: [
      IS_ACTIVE_PLACE,
      {sql: 'providerRef IS ? AND id != ?', parameters: [providerRef, id]},
      // The doors of a user-added place have only its marker in common.
      {
        sql: 'providerRef IS NOT NULL OR (addressLat = ? AND addressLon = ?)',
        parameters: [addressLat, addressLon],
      },
    ],
    order: {sql: 'nameSortKey, id'},
  });
}
