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
