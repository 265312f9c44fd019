import {uniq} from 'es-toolkit';

import {
  calculateOverallFraction,
  OPERATION_STAGES,
  type BackupOperation,
  type BackupProgress,
  type ProgressListener,
} from '@/models/backupProgress';

import {runBackup} from './backupService';
import {prepareExport} from './exportService';
import {previewImport} from './importService';
import {applyRestore, previewRestore} from './restoreService';
import {previewSnapshot} from './snapshotService';
import {
  buildNumberedPlaces,
  buildPayload,
  buildSnapshotSummary,
} from '../../../dev/testing/backup/backupBuilders';
import {
  buildPickedFile,
  stubSnapshotRoutes,
} from '../../../dev/testing/backup/backupFixtures';
import {
  createTestContext,
  type TestContext,
} from '../../../dev/testing/createTestContext';

// Two batches, the first of which is 80% of the places.
const PLACES = buildNumberedPlaces(625);
const SNAPSHOT = {...buildSnapshotSummary(), payload: buildPayload(PLACES)};

const OPERATION_RUNNERS: Record<
  BackupOperation,
  (testContext: TestContext, onProgress: ProgressListener) => Promise<unknown>
> = {
  backup: ({context, api}, onProgress) => {
    stubSnapshotRoutes(api);
    return runBackup(context, {
      onProgress: progress => progress && onProgress(progress),
    });
  },
  export: ({context}, onProgress) => prepareExport(context, {onProgress}),
  snapshotPreview: ({context, api}, onProgress) => {
    api.onGet(`/snapshots/${SNAPSHOT.id}`).reply(200, SNAPSHOT);
    return previewSnapshot(context, {snapshotId: SNAPSHOT.id, onProgress});
  },
  importPreview: async ({context}, onProgress) => {
    const {file, recoveryKey} = await prepareExport(context);
    return previewImport(context, {
      file: buildPickedFile(file.text),
      recoveryKey,
      onProgress,
    });
  },
  restore: async ({context}, onProgress) => {
    const preview = await previewRestore(context, SNAPSHOT);
    return applyRestore(context, {preview, mode: 'replace', onProgress});
  },
};

describe.each(Object.keys(OPERATION_STAGES) as BackupOperation[])(
  '%s',
  operation => {
    const updates: BackupProgress[] = [];

    beforeAll(async () => {
      const testContext = await createTestContext({
        isSignedIn: true,
        settings: {backupEnabled: true},
        places: PLACES,
      });
      await OPERATION_RUNNERS[operation](testContext, update =>
        updates.push(update),
      );
    });

    it('reports its declared stages in order', () => {
      expect(uniq(updates.map(({stage}) => stage))).toEqual(
        OPERATION_STAGES[operation],
      );
    });

    it('reports progress between batches', () => {
      expect(updates).toContainEqual({stage: 'reading', fraction: 0.8});
    });

    it('never decreases the overall fraction', () => {
      const fractions = updates.map(update =>
        calculateOverallFraction(operation, update),
      );

      expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    });
  },
);
