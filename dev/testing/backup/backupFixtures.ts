import type AxiosMockAdapter from 'axios-mock-adapter';

import type {SnapshotSummary} from '@/models/backupSnapshot';
import type {PickedFile} from '@/platform/files';

import {buildSnapshotSummary} from './backupBuilders';
import version1Export from './version1/export.json';

/** The files in version1/ are what released apps wrote. Never regenerate them. */
export const VERSION_1_EXPORT_TEXT = JSON.stringify(version1Export);
export const VERSION_1_RECOVERY_KEY = '7KQ0M9XD4TW1B6RNC3VF8YGP';

export const OWN_SNAPSHOT = buildSnapshotSummary({
  id: 'own-snapshot',
  installationId: 'own-installation',
});

export const ACKNOWLEDGED_SNAPSHOT = buildSnapshotSummary({
  id: 'acknowledged-snapshot',
  createdAt: '2026-06-07T12:00:00.000001Z',
});

export function buildPickedFile(text: string): PickedFile {
  return {
    name: 'export.json',
    sizeBytes: text.length,
    readText: async () => text,
  };
}

/** Lists `initialSnapshots`, and stores each upload as `ACKNOWLEDGED_SNAPSHOT`. */
export function stubSnapshotRoutes(
  api: AxiosMockAdapter,
  initialSnapshots: SnapshotSummary[] = [],
): void {
  let snapshots = initialSnapshots;
  api.onGet('/snapshots').reply(() => [200, snapshots]);
  api.onPost('/snapshots').reply(() => {
    snapshots = [ACKNOWLEDGED_SNAPSHOT, ...initialSnapshots];
    return [201, ACKNOWLEDGED_SNAPSHOT];
  });
}

export function listUploads(api: AxiosMockAdapter): Record<string, unknown>[] {
  return api.history.post
    .filter(request => request.url === '/snapshots')
    .map(request => JSON.parse(request.data));
}
