import {act, fireEvent, screen} from '@testing-library/react-native';

import {countActivePlaces} from '@/database/savedPlaceRepository';

import {
  buildNumberedPlaces,
  buildPayload,
  buildSnapshotSummary,
} from '../../../dev/testing/backup/backupBuilders';
import {stubSnapshotRoutes} from '../../../dev/testing/backup/backupFixtures';
import {
  openSettings,
  pressButton,
} from '../../../dev/testing/backup/settingsNavigation';
import {deferReply} from '../../../dev/testing/deferReply';
import {renderApp} from '../../../dev/testing/renderApp';
import {seedDatabase, type PlaceSeed} from '../../../dev/testing/seedDatabase';

const SUMMARY = buildSnapshotSummary({placeCount: 3});
const SNAPSHOT = {...SUMMARY, payload: buildPayload(buildNumberedPlaces(3))};
const SNAPSHOT_URL = `/snapshots/${SUMMARY.id}`;

async function renderScreen(places: PlaceSeed[] = []) {
  const app = await renderApp({
    isSignedIn: true,
    places,
    prepare: ({api}) => stubSnapshotRoutes(api, [SUMMARY]),
  });
  await openSettings('Account & Backup');
  await pressButton('Restore');
  return app;
}

async function renderPreview(places: PlaceSeed[] = []) {
  const app = await renderScreen(places);
  app.api.onGet(SNAPSHOT_URL).reply(200, SNAPSHOT);
  await pressButton('3 places');
  await screen.findByText('Restore 3 places');
  return app;
}

it('shows what each mode adds, updates and removes', async () => {
  await renderPreview([{id: 'place-0'}, {id: 'local-only'}]);

  expect(screen.getByRole('radio', {name: 'Merge'})).toHaveTextContent(
    /Adds 2 places and updates 1\./,
  );
  expect(screen.getByRole('radio', {name: 'Replace'})).toHaveTextContent(
    /Removes 1 place found only on this phone/,
  );
});

it('says what a merge overwrites before it is confirmed', async () => {
  await renderPreview([{id: 'place-0'}]);

  await pressButton('Continue');

  expect(
    await screen.findByText(/note replaces the one on this phone/),
  ).toBeOnTheScreen();
});

it('says that backup is still off after a restore', async () => {
  await renderPreview();

  await pressButton('Continue');
  await pressButton('Merge');

  expect(await screen.findByText(/Backup is still off/)).toBeOnTheScreen();
});

it('brings back deleted places when that option is checked', async () => {
  const {user, context} = await renderPreview([
    {id: 'place-0', deletedAt: new Date().toISOString()},
  ]);

  await user.press(
    screen.getByRole('checkbox', {name: 'Also bring back 1 deleted place'}),
  );
  await pressButton('Continue');
  await pressButton('Merge');
  await screen.findByRole('tab', {name: 'Saved', selected: true});

  expect(await countActivePlaces(context.database)).toBe(3);
});

it('asks again with new counts when a place is saved after the preview', async () => {
  const {user, context} = await renderPreview();
  await user.press(screen.getByRole('radio', {name: 'Replace'}));
  await pressButton('Continue');

  await seedDatabase(context.database, {places: [{}]});
  await pressButton('Replace');

  expect(await screen.findByText(/Your places changed/)).toBeOnTheScreen();
  expect(screen.getByText(/Removes 1 place/)).toBeOnTheScreen();
});

it('shows a failed write and succeeds on retry', async () => {
  const {fakes} = await renderPreview();
  fakes.sql.failingStatementPattern = /INSERT INTO privateNotes/;
  await pressButton('Continue');
  await pressButton('Merge');
  await screen.findByText(/Nothing was changed/);

  fakes.sql.failingStatementPattern = null;
  await pressButton('Continue');
  await pressButton('Merge');

  expect(
    await screen.findByRole('tab', {name: 'Saved', selected: true}),
  ).toBeOnTheScreen();
});

it('stays open on Back while the transaction runs', async () => {
  const {context} = await renderPreview();
  let releaseDatabase = () => {};
  context.database.runTransaction(
    () => new Promise<void>(resolve => (releaseDatabase = resolve)),
  );

  await pressButton('Continue');
  await pressButton('Merge');
  await screen.findByRole('progressbar');

  fireEvent.press(
    screen.getAllByLabelText('Back', {includeHiddenElements: true}).at(-1)!,
  );

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  releaseDatabase();
  await screen.findByRole('tab', {name: 'Saved', selected: true});
});

it('aborts a canceled download without an error', async () => {
  const {api} = await renderScreen();
  const pendingRequest = deferReply(api.onGet(SNAPSHOT_URL));
  await pressButton('3 places');
  const sendReply = await act(() => pendingRequest);

  await pressButton('Cancel');
  await act(async () => sendReply(200, SNAPSHOT));

  expect(api.history.get.at(-1)?.signal?.aborted).toBe(true);
  expect(screen.queryByText(/Nothing was changed|Restore 3 places/)).toBeNull();
});

it('refuses a snapshot from a newer version', async () => {
  const {api} = await renderScreen();
  api.onGet(SNAPSHOT_URL).reply(200, {...SUMMARY, payload: {schemaVersion: 2}});

  await pressButton('3 places');

  expect(
    await screen.findByText(/newer version of Doormark/),
  ).toBeOnTheScreen();
});
