import {CRASH_REPORT_PREFIX} from '../../dev/preview/previewControls';
import {buildSamplePlaces} from '../../dev/testing/samplePlaces';
import {
  exportPlaces,
  openSettingsRow,
  submitRecoveryKey,
} from '../support/backupFlows';
import {captureScene} from '../support/captureScene';
import {test} from '../support/fixtures';
import {pressButton} from '../support/placeActions';

test('export', async ({page, phone}) => {
  await phone.openApp({places: buildSamplePlaces()});
  await openSettingsRow(page, 'Export encrypted file');
  await page.getByText('Save your recovery key').waitFor();
  await captureScene(page, 'export-key');

  await pressButton(page, 'I saved it');
  await captureScene(page, 'export-file');

  await phone.captureSavedFile(() => pressButton(page, 'Save to Files'));
  await captureScene(page, 'export-saved');
});

test('second export, shared', async ({page, phone}) => {
  await phone.openApp({
    places: buildSamplePlaces(),
    settings: {
      lastExport: {createdAt: '2026-12-18T20:15:00.000Z', dataRevision: 0},
    },
  });
  await openSettingsRow(page, 'Export encrypted file');
  await pressButton(page, 'Copy key');
  await captureScene(page, 'export-new-key-copied');

  await pressButton(page, 'I saved it');
  await phone.captureSavedFile(() => pressButton(page, 'Share'));
  await captureScene(page, 'export-shared');
});

test('canceled and failed save', async ({page, phone}) => {
  phone.errorMonitor.allowErrorsContaining(CRASH_REPORT_PREFIX);
  await phone.openApp({places: buildSamplePlaces()});
  await openSettingsRow(page, 'Export encrypted file');
  await pressButton(page, 'I saved it');
  await page.evaluate(() => {
    window.preview.files.saveFile = async () => 'canceled';
  });
  await pressButton(page, 'Save to Files');
  await page.getByText('That copy was not saved').waitFor();
  await captureScene(page, 'export-save-canceled');

  await page.evaluate(() => {
    window.preview.files.saveFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(page, 'Save to Files');
  await page.getByText('Could not save the file').waitFor();
  await captureScene(page, 'export-save-failed');
});

test('failed export', async ({page, phone}) => {
  phone.errorMonitor.allowErrorsContaining(CRASH_REPORT_PREFIX);
  await phone.openApp({places: buildSamplePlaces()});
  await page.evaluate(() => {
    crypto.subtle.encrypt = () => Promise.reject(new Error('Out of memory'));
  });
  await openSettingsRow(page, 'Export encrypted file');
  await page.getByText('Could not create the export').waitFor();

  await captureScene(page, 'export-failed');
});

test('leaving an unsaved export', async ({page, phone}) => {
  await phone.openApp({places: buildSamplePlaces()});
  await openSettingsRow(page, 'Export encrypted file');
  await pressButton(page, 'I saved it');
  await pressButton(page, 'Close');

  await captureScene(page, 'export-discard');
});

test('export in progress', async ({page, phone}) => {
  await phone.openApp({places: buildSamplePlaces()});
  await page.evaluate(() => {
    crypto.subtle.encrypt = () => new Promise(() => {});
  });
  await openSettingsRow(page, 'Export encrypted file');

  await captureScene(page, 'export-preparing');
});

test('export without places', async ({page, phone}) => {
  await phone.openApp();
  await openSettingsRow(page, 'Export encrypted file');
  await page.getByText('Nothing to export yet').waitFor();

  await captureScene(page, 'export-empty');
});

test('import', async ({page, phone}) => {
  await phone.openApp({places: buildSamplePlaces()});
  const {file, recoveryKey} = await exportPlaces(phone);
  await phone.openApp();
  await openSettingsRow(page, 'Import from a file');
  await captureScene(page, 'export-import-start');

  await phone.pickFile(file, () => pressButton(page, 'Choose file'));
  await captureScene(page, 'export-import-key');

  await submitRecoveryKey(page, '7KQ2-M9XD-4TWH-B6RN-C3VF-8YGP');
  await page.getByText('Could not decrypt').waitFor();
  await captureScene(page, 'export-import-wrong-key');

  await submitRecoveryKey(page, recoveryKey);
  await page.getByText('Import 5 places').waitFor();
  await captureScene(page, 'export-import-modes');
});

test('refused files', async ({page, phone}) => {
  await phone.openApp();
  await openSettingsRow(page, 'Import from a file');
  await phone.pickFile(
    {name: 'doormark.json', text: '{"format": "entrance-export-v2"}'},
    () => pressButton(page, 'Choose file'),
  );
  await submitRecoveryKey(page, '7KQ2-M9XD-4TWH-B6RN-C3VF-8YGP');
  await page.getByText('newer version of Doormark').waitFor();
  await captureScene(page, 'export-import-newer');

  await page.evaluate(() => {
    window.preview.files.pickFile = async () => ({
      name: 'video.mp4',
      sizeBytes: 65 * 1024 * 1024,
      readText: async () => '',
    });
  });
  await pressButton(page, 'Change file');
  await page.getByText('over the 64 MB limit').waitFor();
  await captureScene(page, 'export-import-oversized');
});
