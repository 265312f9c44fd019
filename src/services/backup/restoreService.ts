import {isEqual, uniq} from 'es-toolkit';

import {upsertPersonalEntrances} from '@/database/personalEntranceRepository';
import {deleteAllPlaceData, listPlaceRecords} from '@/database/placeRecords';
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
  planRestore,
  type RestoreCounts,
  type RestoreMode,
} from '@/models/restorePlan';
import type {SqlExecutor} from '@/platform/sql';
import {runPlaceEdit} from '@/services/placeEdit';
import type {ServiceContext} from '@/services/serviceContext';

import {
  beginStage,
  createProgressCounter,
  forEachBatch,
} from './progressReporting';

interface SnapshotReference {
  id: string;
  uid: string;
}

/** A validated payload from a cloud snapshot or an export file. */
export interface RestoreSource {
  payload: BackupPayload;
  createdAt: string;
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

/** Counts what each mode would change, without writing. */
export async function previewRestore(
  {database}: ServiceContext,
  source: RestoreSource,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  await beginStage('comparing', onProgress);
  const localRecords = await database.runTransaction(listPlaceRecords);
  const countChanges = (mode: RestoreMode): RestoreCounts =>
    planRestore(localRecords, source.payload, mode).counts;
  return {
    source,
    countsByMode: {
      merge: countChanges('merge'),
      mergeAndUndelete: countChanges('mergeAndUndelete'),
      replace: countChanges('replace'),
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
  await forEachBatch(aggregates, async batch => {
    const {places, entrances, notes} = flattenAggregates(batch);
    await upsertSavedPlaces(transaction, places);
    await upsertPersonalEntrances(transaction, entrances);
    await upsertPrivateNotes(transaction, notes);
    advanceProgress(batch.length);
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
  await beginStage('writing', onProgress);
  await runPlaceEdit(context, async transaction => {
    const localRecords = await listPlaceRecords(transaction);
    const plan = planRestore(localRecords, source.payload, mode);
    if (!isEqual(plan.counts, countsByMode[mode])) {
      throw new BackupError(
        'previewOutdated',
        `Local records changed after the preview: mode=${mode}`,
      );
    }
    if (mode === 'replace') {
      await deleteAllPlaceData(transaction);
    }
    await writeAggregates(transaction, plan.aggregatesToWrite, onProgress);
    if (source.snapshot) {
      await recordRestoredSnapshot(transaction, source.snapshot);
    }
  });
  await context.notifyChange('communityPinCache');
}
