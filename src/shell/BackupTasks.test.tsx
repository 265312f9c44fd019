import {screen, waitFor} from '@testing-library/react-native';

import {updateSettings} from '@/database/settingsRepository';

import {buildBackedUpSettings} from '../../dev/testing/backup/backupBuilders';
import {
  listUploads,
  OWN_SNAPSHOT,
  stubSnapshotRoutes,
} from '../../dev/testing/backup/backupFixtures';
import {openSettings} from '../../dev/testing/backup/settingsNavigation';
import {emitAppState} from '../../dev/testing/emitAppState';
import {renderApp} from '../../dev/testing/renderApp';

function renderAppAtRevision(dataRevision: number) {
  return renderApp({
    isSignedIn: true,
    places: [{}],
    settings: {...buildBackedUpSettings(25), dataRevision},
    prepare: ({api}) => stubSnapshotRoutes(api, [OWN_SNAPSHOT]),
  });
}

it('runs a due backup at launch', async () => {
  const {api} = await renderAppAtRevision(2);

  await openSettings();

  expect(await screen.findByText('1 place, backed up')).toBeOnTheScreen();
  expect(listUploads(api)).toHaveLength(1);
});

it('runs a due backup on return to the foreground', async () => {
  const {api, context} = await renderAppAtRevision(1);
  await openSettings();
  await updateSettings(context.database, {dataRevision: 2});
  expect(listUploads(api)).toHaveLength(0);

  await emitAppState('active');

  await waitFor(() => expect(listUploads(api)).toHaveLength(1));
});

it('deletes temporary files at launch', async () => {
  const {fakes} = await renderApp({
    prepare: testContext => {
      testContext.fakes.files.temporaryFileCount = 2;
    },
  });

  await waitFor(() => expect(fakes.files.temporaryFileCount).toBe(0));
});
