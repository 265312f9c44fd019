import {CRASH_REPORT_PREFIX} from '../../dev/preview/previewControls';
import {captureScene} from '../support/captureScene';
import {test} from '../support/fixtures';

test('safety notice', async ({page, phone}) => {
  await phone.openApp({settings: {safetyAcknowledged: false}});

  await captureScene(page, 'startup-safety-notice');
});

test('database that fails to open', async ({page, phone}) => {
  await phone.openApp({switches: {databaseMode: 'open-fails'}});

  await captureScene(page, 'startup-database-error');
});

test('database from a newer version', async ({page, phone}) => {
  phone.errorMonitor.allowErrorsContaining(CRASH_REPORT_PREFIX);
  await phone.openApp();
  await phone.executeSql('PRAGMA user_version = 999');
  await phone.restartApp();
  await page.getByText('Update Doormark to continue').waitFor();

  await captureScene(page, 'startup-newer-database');
});

test.describe('failure while opening a place', () => {
  test.beforeEach(async ({page, phone}) => {
    phone.errorMonitor.allowErrorsContaining(CRASH_REPORT_PREFIX);
    await phone.openApp({settings: {selectedState: 'OH'}, places: [{}]});
    await page.getByText('Recently visited').waitFor();
  });

  test('read error', async ({page}) => {
    await page.evaluate(() => {
      window.preview.fakes.sql.failingStatementPattern = /SELECT/;
    });
    await page.getByRole('button', {name: 'Riverside'}).click();
    await page.getByRole('button', {name: 'Retry'}).waitFor();

    await captureScene(page, 'startup-read-error');
  });

  test('rendering error', async ({page, phone}) => {
    phone.errorMonitor.allowErrorsContaining('Injected rendering error');
    await page.evaluate(() => {
      window.preview.fakes.map.isAvailable = () => {
        throw new Error('Injected rendering error');
      };
    });
    await page.getByRole('button', {name: 'Riverside'}).click();
    await page.getByText('Something went wrong').waitFor();

    await captureScene(page, 'startup-rendering-error');
  });
});
