import {compact, countBy, isEqual, union} from 'es-toolkit';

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

/** The two versions of one place id. At least one exists. */
export interface PlacePair {
  local: PlaceAggregate | undefined;
  incoming: PlaceAggregate | undefined;
}

type PlaceChange =
  'none' | 'added' | 'updated' | 'reverted' | 'removed' | 'erased';

interface PlacePlan {
  change: PlaceChange;
  aggregateToWrite?: PlaceAggregate;
}

type VersionedRecord = {updatedAt: string} | undefined;

const RECORD_NAMES = ['place', 'entrance', 'note'] as const;

function isNewer(record: VersionedRecord, other: VersionedRecord): boolean {
  return (record?.updatedAt ?? '') > (other?.updatedAt ?? '');
}

/** A tie keeps the local record. */
function selectNewer<Value extends VersionedRecord>(
  local: Value,
  incoming: Value,
): Value {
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

function classifyWrite(
  local: PlaceAggregate | undefined,
  written: PlaceAggregate,
): PlaceChange {
  if (!isActiveAggregate(written)) {
    return 'none';
  }
  if (!local || !isActiveAggregate(local)) {
    return 'added';
  }
  if (RECORD_NAMES.some(name => isNewer(local[name], written[name]))) {
    return 'reverted';
  }
  return isEqual(omitVisit(local), omitVisit(written)) ? 'none' : 'updated';
}

function planMerge(
  {local, incoming}: PlacePair,
  shouldUndelete: boolean,
): PlacePlan {
  const merged =
    local && incoming
      ? mergeAggregates(local, incoming, shouldUndelete)
      : incoming;
  return merged && !isEqual(merged, local)
    ? {change: classifyWrite(local, merged), aggregateToWrite: merged}
    : {change: 'none'};
}

function planReplace({local, incoming}: PlacePair): PlacePlan {
  if (incoming) {
    return {change: classifyWrite(local, incoming), aggregateToWrite: incoming};
  }
  return {change: local && isActiveAggregate(local) ? 'removed' : 'erased'};
}

/** `localRecords` must include the places in Recently deleted. */
export function pairPlaces(
  localRecords: PlaceRecords,
  incomingRecords: PlaceRecords,
): PlacePair[] {
  const localById = groupRecordsByPlace(localRecords);
  const incomingById = groupRecordsByPlace(incomingRecords);
  return union([...incomingById.keys()], [...localById.keys()]).map(
    placeId => ({
      local: localById.get(placeId),
      incoming: incomingById.get(placeId),
    }),
  );
}

export function planPlace(pair: PlacePair, mode: RestoreMode): PlacePlan {
  return mode === 'replace'
    ? planReplace(pair)
    : planMerge(pair, mode === 'mergeAndUndelete');
}

export function countChanges(plans: readonly PlacePlan[]): RestoreCounts {
  const {
    added = 0,
    updated = 0,
    reverted = 0,
    removed = 0,
    erased = 0,
  } = countBy(plans, plan => plan.change);
  return {
    addedCount: added,
    updatedCount: updated + reverted,
    revertedCount: reverted,
    removedCount: removed,
    erasedCount: erased,
  };
}
