import {screen} from '@testing-library/react-native';

import {
  openSettings,
  pressButton,
} from '../../../dev/testing/backup/settingsNavigation';
import {renderApp} from '../../../dev/testing/renderApp';

const KEY_GROUP_PATTERN = /^[0-9A-Z]{4}$/;

async function renderScreen(places = [{}]) {
  const app = await renderApp({places});
  await openSettings('Export encrypted file');
  return app;
}

it('copies the displayed key', async () => {
  const {fakes} = await renderScreen();

  await pressButton('Copy key');

  const groups = screen
    .getAllByText(KEY_GROUP_PATTERN)
    .map(element => element.props.children);
  expect(groups).toHaveLength(6);
  expect(fakes.clipboard.text).toBe(groups.join('-'));
});

it('hides the key after "I saved it"', async () => {
  await renderScreen();

  await pressButton('I saved it');

  expect(
    screen.queryAllByText(KEY_GROUP_PATTERN, {includeHiddenElements: true}),
  ).toEqual([]);
});

it.each([
  ['completed', /Export saved/, 1],
  ['canceled', /not saved/, 0],
  ['failed', /Could not save the file/, 0],
] as const)(
  'reports a %s save',
  async (dialogOutcome, expectedMessage, doneButtonCount) => {
    const {fakes} = await renderScreen();
    fakes.files.dialogOutcome = dialogOutcome;
    await pressButton('I saved it');

    await pressButton('Save to Files');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', {name: 'Done'})).toHaveLength(
      doneButtonCount,
    );
  },
);

it.each([
  ['Yes, it arrived', '1 place, exported'],
  ['Close', '1 place, only on this phone'],
])(
  'after a share and "%s", Settings reads "%s"',
  async (buttonName, expectedStatus) => {
    await renderScreen();
    await pressButton('I saved it');
    await pressButton('Share');
    await screen.findByText('Did the file arrive?');

    await pressButton(buttonName);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  },
);

it('says that the key of an earlier export does not apply', async () => {
  await renderApp({
    places: [{}],
    settings: {
      lastExport: {createdAt: '2026-01-01T00:00:00.000Z', dataRevision: 0},
    },
  });

  await openSettings('Export encrypted file');

  expect(await screen.findByText('Save this new key')).toBeOnTheScreen();
});

it('asks before closing with an unsaved file', async () => {
  await renderScreen();
  await pressButton('I saved it');

  await pressButton('Close');

  expect(await screen.findByText('Discard this export?')).toBeOnTheScreen();
});

it('offers no file without places', async () => {
  await renderScreen([]);

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('creates the export on a retry after a failed read', async () => {
  const {fakes} = await renderApp({places: [{}]});
  fakes.sql.failingStatementPattern = /SELECT \* FROM privateNotes/;
  await openSettings('Export encrypted file');
  await screen.findByText('Could not create the export');

  fakes.sql.failingStatementPattern = null;
  await pressButton('Try again');

  expect(await screen.findByText('Save your recovery key')).toBeOnTheScreen();
});

it('says how to get under the limit when the file would exceed 64 MB', async () => {
  const {fakes} = await renderApp({places: [{}]});
  jest
    .spyOn(fakes.crypto, 'encodeBase64')
    .mockReturnValueOnce('A'.repeat(64 * 1024 * 1024));

  await openSettings('Export encrypted file');

  expect(
    await screen.findByText(/up to 64 MB\. Delete places/),
  ).toBeOnTheScreen();
});
