import {compact, isEqual, uniq} from 'es-toolkit';

import {upsertPersonalEntrances} from '@/database/personalEntranceRepository';
import {deleteAllPlaceData} from '@/database/placeRecords';
import {upsertPrivateNotes} from '@/database/privateNoteRepository';
import {upsertSavedPlaces} from '@/database/savedPlaceRepository';
import {getSettings, updateSettings} from '@/database/settingsRepository';
import {BackupError} from '@/models/backupError';
import {MAX_SNAPSHOT_COUNT} from '@/models/backupLimits';
import {
  flattenAggregates,
  type BackupPayload,
  type PlaceAggregate,
} from '@/models/backupPayload';
import type {ProgressListener} from '@/models/backupProgress';
import {
  countChanges,
  pairPlaces,
  planPlace,
  type PlacePair,
  type RestoreCounts,
  type RestoreMode,
} from '@/models/restorePlan';
import type {SqlExecutor} from '@/platform/sql';
import {runPlaceEdit} from '@/services/placeEdit';
import type {ServiceContext} from '@/services/serviceContext';

import {readLocalRecords} from './localPayload';
import {createProgressCounter, mapBatches} from './progressReporting';

interface SnapshotReference {
  id: string;
  uid: string;
}

/** A validated payload from a cloud snapshot or an export file. */
export interface RestoreSource {
  payload: BackupPayload;
  /** Null for an export file without a valid `createdAt`. */
  createdAt: string | null;
  /** Absent for an export file. */
  snapshot?: SnapshotReference;
}

export interface RestorePreview {
  source: RestoreSource;
  countsByMode: Record<RestoreMode, RestoreCounts>;
}

interface RestoreRequest {
  preview: RestorePreview;
  mode: RestoreMode;
  onProgress?: ProgressListener;
}

/** Applies `comparePair` to each place that is in the database or in `payload`. */
async function comparePlaces<Result>(
  transaction: SqlExecutor,
  payload: BackupPayload,
  onProgress: ProgressListener | undefined,
  comparePair: (pair: PlacePair) => Result,
): Promise<Result[]> {
  const localRecords = await readLocalRecords(transaction, onProgress);
  const pairs = pairPlaces(localRecords, payload);
  const batches = await mapBatches(
    pairs,
    createProgressCounter('comparing', pairs.length, onProgress),
    batch => batch.map(comparePair),
  );
  return batches.flat();
}

/** Counts what each mode would change, without writing. */
export async function previewRestore(
  {database}: ServiceContext,
  source: RestoreSource,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  const plans = await database.runTransaction(transaction =>
    comparePlaces(transaction, source.payload, onProgress, pair => ({
      merge: planPlace(pair, 'merge'),
      mergeAndUndelete: planPlace(pair, 'mergeAndUndelete'),
      replace: planPlace(pair, 'replace'),
    })),
  );
  return {
    source,
    countsByMode: {
      merge: countChanges(plans.map(plan => plan.merge)),
      mergeAndUndelete: countChanges(plans.map(plan => plan.mergeAndUndelete)),
      replace: countChanges(plans.map(plan => plan.replace)),
    },
  };
}

async function writeAggregates(
  transaction: SqlExecutor,
  aggregates: readonly PlaceAggregate[],
  onProgress: ProgressListener | undefined,
): Promise<void> {
  const advanceProgress = createProgressCounter(
    'writing',
    aggregates.length,
    onProgress,
  );
  await mapBatches(aggregates, advanceProgress, async batch => {
    const {places, entrances, notes} = flattenAggregates(batch);
    await upsertSavedPlaces(transaction, places);
    await upsertPersonalEntrances(transaction, entrances);
    await upsertPrivateNotes(transaction, notes);
  });
}

async function recordRestoredSnapshot(
  transaction: SqlExecutor,
  snapshot: SnapshotReference,
): Promise<void> {
  const {uid, restoredSnapshotIds, backupHold} = await getSettings(transaction);
  if (uid === snapshot.uid) {
    await updateSettings(transaction, {
      restoredSnapshotIds: uniq([snapshot.id, ...restoredSnapshotIds]).slice(
        0,
        MAX_SNAPSHOT_COUNT,
      ),
      backupHold: backupHold?.snapshot.id === snapshot.id ? null : backupHold,
    });
  }
}

/**
 * Applies a preview in one transaction. The plan is computed again from the
 * current rows, and is refused unless it has the counts that the user confirmed.
 */
export async function applyRestore(
  context: ServiceContext,
  {preview: {source, countsByMode}, mode, onProgress}: RestoreRequest,
): Promise<void> {
  await runPlaceEdit(context, async transaction => {
    const plans = await comparePlaces(
      transaction,
      source.payload,
      onProgress,
      pair => planPlace(pair, mode),
    );
    if (!isEqual(countChanges(plans), countsByMode[mode])) {
      throw new BackupError(
        'previewOutdated',
        `Local records changed after the preview: mode=${mode}`,
      );
    }
    if (mode === 'replace') {
      await deleteAllPlaceData(transaction);
    }
    const aggregates = compact(plans.map(plan => plan.aggregateToWrite));
    await writeAggregates(transaction, aggregates, onProgress);
    if (source.snapshot) {
      await recordRestoredSnapshot(transaction, source.snapshot);
    }
  });
  await context.notifyChange('communityPinCache');
}
