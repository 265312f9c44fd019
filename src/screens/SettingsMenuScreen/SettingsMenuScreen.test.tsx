import {screen} from '@testing-library/react-native';

import {
  buildBackedUpSettings,
  buildSnapshotSummary,
} from '../../../dev/testing/backup/backupBuilders';
import {stubSnapshotRoutes} from '../../../dev/testing/backup/backupFixtures';
import {openSettings} from '../../../dev/testing/backup/settingsNavigation';
import {buildContribution} from '../../../dev/testing/communityBuilders';
import {renderApp} from '../../../dev/testing/renderApp';

const BACKED_UP_PHONE = {
  isSignedIn: true,
  places: [{}],
  settings: buildBackedUpSettings(),
};

it('warns that places without a backup or export are only on this phone', async () => {
  await renderApp({places: [{}, {}]});

  await openSettings();

  expect(
    await screen.findByText('2 places, only on this phone'),
  ).toBeOnTheScreen();
});

it('shows why the last automatic backup failed', async () => {
  await renderApp({
    ...BACKED_UP_PHONE,
    settings: {backupEnabled: true},
    isOnline: false,
  });

  await openSettings();

  expect(await screen.findByText(/There was no connection/)).toBeOnTheScreen();
});

it('badges the Settings tab when an automatic backup is held', async () => {
  await renderApp({
    ...BACKED_UP_PHONE,
    settings: {backupEnabled: true},
    prepare: ({api}) => stubSnapshotRoutes(api, [buildSnapshotSummary()]),
  });

  expect(
    await screen.findByRole('tab', {name: 'Settings, backup needs attention'}),
  ).toBeOnTheScreen();
});

it('warns when the last snapshot is no longer listed', async () => {
  await renderApp({
    ...BACKED_UP_PHONE,
    prepare: ({api}) => stubSnapshotRoutes(api, [buildSnapshotSummary()]),
  });

  await openSettings();

  expect(
    await screen.findByText('This phone’s backup is gone'),
  ).toBeOnTheScreen();
});

it('says that backups have stopped after a 401', async () => {
  await renderApp({
    ...BACKED_UP_PHONE,
    prepare: ({api}) => api.onGet('/snapshots').reply(401),
  });

  await openSettings();

  expect(await screen.findByText('Backups have stopped')).toBeOnTheScreen();
});

it('counts queued contributions', async () => {
  await renderApp({
    isSignedIn: true,
    isOnline: false,
    rowsByTable: {contributions: [buildContribution()]},
  });

  await openSettings();

  expect(await screen.findByText('1 waiting to send')).toBeOnTheScreen();
});
