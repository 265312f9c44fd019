import type {Settings} from '@/models/settings';

import {
  buildBackedUpSettings,
  buildNumberedPlaces,
  buildSnapshotSummary,
} from '../../dev/testing/backup/backupBuilders';
import {openSettingsRow} from '../support/backupFlows';
import {captureScene} from '../support/captureScene';
import {test} from '../support/fixtures';

const LAST_EXPORT = {createdAt: '2026-12-18T20:15:00.000Z', dataRevision: 0};

const SIGNED_OUT_SCENES: Record<string, Partial<Settings>> = {
  'local-only': {mapApp: 'google'},
  exported: {lastExport: LAST_EXPORT},
  'export-outdated': {lastExport: LAST_EXPORT, dataRevision: 1},
  stopped: {expiredSession: {email: null, wasBackupEnabled: true}},
};

const BACKUP_SCENES: Record<string, Partial<Settings>> = {
  'backed-up': {},
  'awaiting-first-backup': {
    backupEnabled: false,
    lastConfirmedBackupAt: null,
    restoredSnapshotIds: ['other-snapshot'],
  },
  'backup-outdated': {dataRevision: 2},
  failed: {backupFailureReason: 'tooManyPlaces'},
  held: {
    backupHold: {
      reason: 'fewerPlaces',
      snapshot: buildSnapshotSummary({placeCount: 1280}),
    },
  },
  'snapshot-missing': {missingSnapshotId: 'own-snapshot'},
};

for (const [name, settings] of Object.entries({
  ...SIGNED_OUT_SCENES,
  ...BACKUP_SCENES,
})) {
  test(`status card: ${name}`, async ({page, phone, server}) => {
    const hasBackup = name in BACKUP_SCENES;
    await phone.openApp({
      account: hasBackup ? await server.createAccount() : undefined,
      places: buildNumberedPlaces(128),
      settings: {...(hasBackup && buildBackedUpSettings()), ...settings},
      switches: {isOffline: true},
    });
    await page.getByRole('tab', {name: 'Settings'}).click();

    await captureScene(page, `settings-${name}`);
  });
}

test('status card: no places', async ({page, phone}) => {
  await phone.openApp();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await captureScene(page, 'settings-empty');
});

test('safety and privacy', async ({page, phone}) => {
  await phone.openApp();
  await openSettingsRow(page, 'Safety and privacy');
  await captureScene(page, 'settings-privacy');

  await page.getByText('Encrypted export').scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-privacy-middle');

  await page.getByText('When the app has an error').scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-privacy-end');
});
