import {compact, isEqual, partition} from 'es-toolkit';

import {
  groupRecordsByPlace,
  isActiveAggregate,
  type PlaceAggregate,
  type PlaceRecords,
} from './backupPayload';

/** `mergeAndUndelete` also brings every matching place back from Recently deleted. */
export type RestoreMode = 'merge' | 'mergeAndUndelete' | 'replace';

export interface RestoreCounts {
  /** Includes the places that return from Recently deleted. */
  addedCount: number;
  updatedCount: number;
  removedCount: number;
  /** The updated places that lose a newer local edit. */
  revertedCount: number;
  /** The places in Recently deleted that are erased. */
  erasedCount: number;
}

export interface RestorePlan {
  aggregatesToWrite: PlaceAggregate[];
  counts: RestoreCounts;
}

type AggregatesById = ReadonlyMap<string, PlaceAggregate>;
type VersionedRecord = {updatedAt: string} | undefined;

const RECORD_NAMES = ['place', 'entrance', 'note'] as const;

function isNewer(record: VersionedRecord, other: VersionedRecord): boolean {
  return (record?.updatedAt ?? '') > (other?.updatedAt ?? '');
}

/** A tie keeps the local record. */
function selectNewer<Record extends VersionedRecord>(
  local: Record,
  incoming: Record,
): Record {
  return isNewer(incoming, local) ? incoming : local;
}

function isEditedAfter(aggregate: PlaceAggregate, timestamp: string): boolean {
  return RECORD_NAMES.some(name =>
    isNewer(aggregate[name], {updatedAt: timestamp}),
  );
}

function mergeAggregates(
  local: PlaceAggregate,
  incoming: PlaceAggregate,
  shouldUndelete: boolean,
): PlaceAggregate {
  const {deletedAt} = local.place;
  const staysDeleted =
    deletedAt !== null &&
    !shouldUndelete &&
    !isEditedAfter(incoming, deletedAt);
  const visitTimestamps = compact([
    local.place.lastVisitedAt,
    incoming.place.lastVisitedAt,
  ]);
  return {
    place: {
      ...selectNewer(local.place, incoming.place),
      lastVisitedAt: visitTimestamps.sort().at(-1) ?? null,
      deletedAt: staysDeleted ? deletedAt : null,
    },
    entrance: selectNewer(local.entrance, incoming.entrance),
    note: selectNewer(local.note, incoming.note),
  };
}

function omitVisit(aggregate: PlaceAggregate): PlaceAggregate {
  return {...aggregate, place: {...aggregate.place, lastVisitedAt: null}};
}

function countChanges(
  localById: AggregatesById,
  aggregatesToWrite: readonly PlaceAggregate[],
  aggregatesToDelete: readonly PlaceAggregate[],
): RestoreCounts {
  const [removed, erased] = partition(aggregatesToDelete, isActiveAggregate);
  const counts = {
    addedCount: 0,
    updatedCount: 0,
    revertedCount: 0,
    removedCount: removed.length,
    erasedCount: erased.length,
  };
  for (const written of aggregatesToWrite.filter(isActiveAggregate)) {
    const local = localById.get(written.place.id);
    if (!local || !isActiveAggregate(local)) {
      counts.addedCount += 1;
    } else if (!isEqual(omitVisit(local), omitVisit(written))) {
      counts.updatedCount += 1;
      if (RECORD_NAMES.some(name => isNewer(local[name], written[name]))) {
        counts.revertedCount += 1;
      }
    }
  }
  return counts;
}

function planMerge(
  localById: AggregatesById,
  incomingById: AggregatesById,
  shouldUndelete: boolean,
): RestorePlan {
  const aggregatesToWrite = [...incomingById.values()].flatMap(incoming => {
    const local = localById.get(incoming.place.id);
    const merged = local
      ? mergeAggregates(local, incoming, shouldUndelete)
      : incoming;
    return isEqual(merged, local) ? [] : [merged];
  });
  return {
    aggregatesToWrite,
    counts: countChanges(localById, aggregatesToWrite, []),
  };
}

function planReplace(
  localById: AggregatesById,
  incomingById: AggregatesById,
): RestorePlan {
  const aggregatesToWrite = [...incomingById.values()];
  const aggregatesToDelete = [...localById.values()].filter(
    ({place}) => !incomingById.has(place.id),
  );
  return {
    aggregatesToWrite,
    counts: countChanges(localById, aggregatesToWrite, aggregatesToDelete),
  };
}

/** `localRecords` must include the places in Recently deleted. */
export function planRestore(
  localRecords: PlaceRecords,
  incomingRecords: PlaceRecords,
  mode: RestoreMode,
): RestorePlan {
  const localById = groupRecordsByPlace(localRecords);
  const incomingById = groupRecordsByPlace(incomingRecords);
  return mode === 'replace'
    ? planReplace(localById, incomingById)
    : planMerge(localById, incomingById, mode === 'mergeAndUndelete');
}
