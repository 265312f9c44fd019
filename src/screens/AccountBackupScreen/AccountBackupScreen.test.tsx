import {act, screen, within} from '@testing-library/react-native';

import type {SnapshotSummary} from '@/models/backupSnapshot';
import type {Settings} from '@/models/settings';

import {
  buildBackedUpSettings,
  buildSnapshotSummary,
} from '../../../dev/testing/backup/backupBuilders';
import {
  listUploads,
  OWN_SNAPSHOT,
  stubSnapshotRoutes,
} from '../../../dev/testing/backup/backupFixtures';
import {
  openSettings,
  pressButton,
} from '../../../dev/testing/backup/settingsNavigation';
import {deferReply} from '../../../dev/testing/deferReply';
import {renderApp} from '../../../dev/testing/renderApp';

async function renderScreen(
  settings: Partial<Settings> = {},
  snapshots: SnapshotSummary[] = [],
) {
  const app = await renderApp({
    isSignedIn: true,
    places: [{}],
    settings,
    prepare: ({api}) => stubSnapshotRoutes(api, snapshots),
  });
  await openSettings('Account & Backup');
  return app;
}

async function renderScreenDuringUpload() {
  const app = await renderScreen(buildBackedUpSettings(), [OWN_SNAPSHOT]);
  app.api.resetHandlers();
  app.api.onGet('/snapshots').reply(200, [OWN_SNAPSHOT]);
  const pendingRequest = deferReply(app.api.onPost('/snapshots'));
  await pressButton('Back up now');
  const sendReply = await act(() => pendingRequest);
  return {
    ...app,
    finishUpload: () => act(async () => sendReply(201, OWN_SNAPSHOT)),
  };
}

it('starts with backup off and "Never"', async () => {
  await renderScreen();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Last confirmed backup: Never')).toBeOnTheScreen();
});

it('shows the disclosure before backup is turned on', async () => {
  const {user} = await renderScreen();

  await user.press(screen.getByRole('switch'));

  expect(
    await screen.findByText('They are not end-to-end encrypted.'),
  ).toBeOnTheScreen();
});

it('backs up once the user turns backup on', async () => {
  const {user} = await renderScreen();

  await user.press(screen.getByRole('switch'));
  await pressButton('Turn on and back up');

  expect(await screen.findByText('No changes since then')).toBeOnTheScreen();
});

it('offers Restore first when the account has snapshots', async () => {
  const {user, api} = await renderScreen({}, [
    buildSnapshotSummary({placeCount: 128}),
  ]);

  await user.press(screen.getByRole('switch'));
  await pressButton('Turn on and restore first');

  expect(
    await screen.findByRole('button', {name: '128 places'}),
  ).toBeOnTheScreen();
  expect(listUploads(api)).toEqual([]);
});

it('asks before a backup with under half the places of the newest snapshot', async () => {
  const {api} = await renderScreen(buildBackedUpSettings(), [
    {...OWN_SNAPSHOT, placeCount: 3},
  ]);

  await pressButton('Back up now');
  await screen.findByText('Restore before backing up?');
  expect(listUploads(api)).toHaveLength(0);
  await pressButton('Back up anyway');

  expect(await screen.findByText('Backup complete')).toBeOnTheScreen();
});

it('shows upload progress as a part of the whole backup', async () => {
  const {api, finishUpload} = await renderScreenDuringUpload();

  act(() =>
    api.history.post[0]?.onUploadProgress?.({
      upload: true,
      progress: 0.4,
      loaded: 4,
      bytes: 4,
      lengthComputable: true,
    }),
  );

  expect(
    within(screen.getByRole('progressbar')).getByText('53%'),
  ).toBeOnTheScreen();
  await finishUpload();
});

it('aborts the upload at sign-out', async () => {
  const {api, finishUpload} = await renderScreenDuringUpload();

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', {name: 'Sign in'});

  expect(api.history.post[0]?.signal?.aborted).toBe(true);
  await finishUpload();
});

it('shows a failed account deletion', async () => {
  await renderScreen();

  await pressButton('Delete account and cloud data');
  await pressButton('Delete account');

  expect(
    await screen.findByText(/Could not confirm the deletion/),
  ).toBeOnTheScreen();
});

it('says that the account may still exist when its deletion gets a 401', async () => {
  const {api} = await renderScreen();
  api.onDelete('/account').reply(401);

  await pressButton('Delete account and cloud data');
  await pressButton('Delete account');

  expect(
    await screen.findByText('Your account may still exist'),
  ).toBeOnTheScreen();
});

it.each([
  {dataRevision: 1, warningCount: 0},
  {dataRevision: 2, warningCount: 1},
])(
  'shows $warningCount sign-out warnings at dataRevision $dataRevision after a backup of revision 1',
  async ({dataRevision, warningCount}) => {
    await renderScreen({...buildBackedUpSettings(), dataRevision}, [
      OWN_SNAPSHOT,
    ]);

    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    expect(screen.queryAllByText(/back up first/)).toHaveLength(warningCount);
  },
);
