import {screen, userEvent} from '@testing-library/react-native';

import {
  VERSION_1_EXPORT_TEXT,
  VERSION_1_RECOVERY_KEY,
} from '../../../dev/testing/backup/backupFixtures';
import {
  openSettings,
  pressButton,
} from '../../../dev/testing/backup/settingsNavigation';
import {renderApp} from '../../../dev/testing/renderApp';

const FILE = {name: 'doormark.json', text: VERSION_1_EXPORT_TEXT};
const DECRYPTION_MESSAGE = 'Could not decrypt — check the key';

async function renderScreenWithFile(overrides = {}) {
  const app = await renderApp();
  app.fakes.files.fileToPick = {...FILE, ...overrides};
  await openSettings('Import from a file');
  await pressButton('Choose file');
  return app;
}

async function submitKey(recoveryKey: string) {
  await userEvent.paste(
    await screen.findByLabelText('Recovery key'),
    recoveryKey,
  );
  await pressButton('Unlock file');
}

it('keeps the file for another try after a wrong key', async () => {
  await renderScreenWithFile();
  await submitKey('WRONG');
  await screen.findByText(DECRYPTION_MESSAGE);

  await submitKey(VERSION_1_RECOVERY_KEY);

  expect(await screen.findByText('Import 2 places')).toBeOnTheScreen();
});

it('keeps the typed key when the user changes a corrupt file', async () => {
  const {fakes} = await renderScreenWithFile({text: 'corrupt'});
  await submitKey(VERSION_1_RECOVERY_KEY);
  await screen.findByText(DECRYPTION_MESSAGE);

  fakes.files.fileToPick = {...FILE, name: 'other.json'};
  await pressButton('Change file');
  await screen.findByText('other.json');
  await pressButton('Unlock file');

  expect(await screen.findByText('Import 2 places')).toBeOnTheScreen();
});

it('says that a file comes from a newer version', async () => {
  await renderScreenWithFile({text: '{"format": "entrance-export-v2"}'});

  await submitKey(VERSION_1_RECOVERY_KEY);

  expect(
    await screen.findByText(/newer version of Doormark/),
  ).toBeOnTheScreen();
});

it('refuses a file over 64 MB without asking for its key', async () => {
  await renderScreenWithFile({sizeBytes: 65 * 1024 * 1024});

  expect(await screen.findByText(/over the 64 MB limit/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Recovery key')).toBeNull();
});

it('keeps the file and the typed key when another file is refused', async () => {
  const {fakes} = await renderScreenWithFile();
  await submitKey('7KQ0');
  await screen.findByText(DECRYPTION_MESSAGE);

  fakes.files.fileToPick = {name: 'video.mp4', text: '', sizeBytes: 2 ** 30};
  await pressButton('Change file');
  await screen.findByText(/over the 64 MB limit/);

  expect(screen.getByText(FILE.name)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery key')).toHaveDisplayValue('7KQ0');
});
