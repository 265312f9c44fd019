import {
  confirmRestore,
  exportPlaces,
  getVisibleText,
  openSettingsRow,
  readPlaceRows,
  submitRecoveryKey,
} from './support/backupFlows';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/placeActions';
import {buildSamplePlaces} from '../dev/testing/samplePlaces';

test('acceptance check 10: after a reinstall, only the correct key imports the export', async ({
  page,
  phone,
}) => {
  await phone.openApp({places: buildSamplePlaces()});
  const exportedRows = await readPlaceRows(phone);
  const {file, recoveryKey} = await exportPlaces(phone);
  await phone.openApp({
    places: [{customName: 'Saved after the reinstall'}],
    switches: {isOffline: true},
  });
  const rowsBeforeImport = await readPlaceRows(phone);
  await openSettingsRow(page, 'Import from a file');
  await phone.pickFile(file, () => pressButton(page, 'Choose file'));

  await submitRecoveryKey(page, 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF');

  await expect(
    page.getByText('Could not decrypt — check the key'),
  ).toBeVisible();
  expect(await readPlaceRows(phone)).toEqual(rowsBeforeImport);

  await submitRecoveryKey(page, recoveryKey.toLowerCase());
  await confirmRestore(page, 'Replace');

  expect(await readPlaceRows(phone)).toEqual(exportedRows);
  await expect(
    page.getByRole('button', {name: /^Northgate Dental/}),
  ).toBeVisible();
});

test('Settings reports a saved export', async ({page, phone}) => {
  await phone.openApp({places: buildSamplePlaces()});

  await exportPlaces(phone);

  await expect(getVisibleText(page, '5 places, exported')).toBeVisible();
});

test('the key field stays visible in the height that a keyboard leaves', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  await openSettingsRow(page, 'Import from a file');
  await phone.pickFile(
    {name: 'doormark-2026-11-02-140000.json', text: '{}'},
    () => pressButton(page, 'Choose file'),
  );

  await page.setViewportSize({width: 320, height: 290});

  await expect(
    page.getByRole('textbox', {name: 'Recovery key'}),
  ).toBeInViewport({ratio: 1});
});
