import {getProtectionStatus, isBackupInterrupted} from './protectionStatus';
import {DEFAULT_SETTINGS, type Settings} from './settings';
import {buildBackedUpSettings} from '../../dev/testing/backup/backupBuilders';

const BACKED_UP = buildBackedUpSettings();
const EXPORTED = {
  dataRevision: 2,
  lastExport: {createdAt: '2026-01-01T00:00:00.000Z', dataRevision: 2},
};

it.each<[string, Partial<Settings>, object]>([
  [
    'backup on but never acknowledged',
    {backupEnabled: true},
    {kind: 'awaitingFirstBackup'},
  ],
  [
    'a restore with backup off',
    {restoredSnapshotIds: ['snapshot']},
    {kind: 'awaitingFirstBackup'},
  ],
  ['a current backup', BACKED_UP, {kind: 'backedUp', hasChanges: false}],
  [
    'an edit after the backup',
    {...BACKED_UP, dataRevision: 2},
    {kind: 'backedUp', hasChanges: true},
  ],
  ['a current export', EXPORTED, {kind: 'exported', hasChanges: false}],
  [
    'an edit after the export',
    {...EXPORTED, dataRevision: 3},
    {kind: 'exported', hasChanges: true},
  ],
  [
    'an export after backup was turned off',
    {...BACKED_UP, ...EXPORTED, backupEnabled: false},
    {kind: 'exported'},
  ],
  [
    'a failed attempt',
    {...BACKED_UP, backupFailureReason: 'offline'},
    {kind: 'failed'},
  ],
  [
    'an evicted snapshot',
    {...BACKED_UP, missingSnapshotId: 'own-snapshot'},
    {kind: 'snapshotMissing'},
  ],
  [
    'a backup after an eviction',
    {...BACKED_UP, missingSnapshotId: 'earlier'},
    {kind: 'backedUp'},
  ],
  [
    'an expired session with backup on',
    {expiredSession: {email: null, wasBackupEnabled: true}},
    {kind: 'stopped'},
  ],
  [
    'an expired session with backup off',
    {expiredSession: {email: null, wasBackupEnabled: false}},
    {kind: 'localOnly'},
  ],
])('reports %s', (_, settings, expected) => {
  expect(
    getProtectionStatus({...DEFAULT_SETTINGS, ...settings}, 3),
  ).toMatchObject(expected);
});

it.each<[boolean, Partial<Settings>]>([
  [false, {dataRevision: 2}],
  [true, {backupFailureReason: 'serverUnavailable'}],
  [false, {backupEnabled: false, missingSnapshotId: 'own-snapshot'}],
  [
    true,
    {
      backupEnabled: false,
      expiredSession: {email: null, wasBackupEnabled: true},
    },
  ],
])('isBackupInterrupted is %s with %j', (expected, settings) => {
  expect(
    isBackupInterrupted({...DEFAULT_SETTINGS, ...BACKED_UP, ...settings}),
  ).toBe(expected);
});
