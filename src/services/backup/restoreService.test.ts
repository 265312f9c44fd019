import {getSettings} from '@/database/settingsRepository';
import {groupRecordsByPlace} from '@/models/backupPayload';
import {signOut} from '@/services/account/accountService';
import {savePlace} from '@/services/placeService';

import {readLocalPayload} from './localPayload';
import {applyRestore, previewRestore} from './restoreService';
import {
  buildNumberedPlaces,
  buildPayload,
} from '../../../dev/testing/backup/backupBuilders';
import {
  dumpDatabase,
  failEachStatement,
} from '../../../dev/testing/backup/databaseFaults';
import {buildPlaceAddress} from '../../../dev/testing/builders';
import {
  buildCachedPin,
  buildContribution,
} from '../../../dev/testing/communityBuilders';
import {
  createTestContext,
  TEST_CREDENTIALS,
} from '../../../dev/testing/createTestContext';

const TIMESTAMP = '2026-02-01T00:00:00.000Z';

async function createPreview(incomingPlaceCount = 2) {
  const testContext = await createTestContext({
    isSignedIn: true,
    settings: {selectedState: 'OH', backupEnabled: true},
    places: [
      {id: 'place-0', updatedAt: '2025-01-01T00:00:00.000Z', note: 'Old note'},
      {id: 'local-only', entrance: {}, note: 'Local note'},
      {id: 'deleted', deletedAt: TIMESTAMP, note: 'Deleted note'},
    ],
    rowsByTable: {
      noteDrafts: [{draftKey: 'unsaved', text: 'Draft', updatedAt: TIMESTAMP}],
      communityPinCache: [buildCachedPin()],
      contributions: [buildContribution()],
    },
  });
  const preview = await previewRestore(testContext.context, {
    payload: buildPayload(buildNumberedPlaces(incomingPlaceCount)),
    createdAt: TIMESTAMP,
    snapshot: {id: 'snapshot', uid: TEST_CREDENTIALS.uid},
  });
  return {...testContext, preview};
}

it('merges incoming records and keeps local-only places', async () => {
  const {context, preview} = await createPreview();

  await applyRestore(context, {preview, mode: 'merge'});

  const {payload} = await readLocalPayload(context);
  expect(payload.notes.map(note => note.text)).toEqual([
    'Local note',
    'Ask for receiver 0',
    'Ask for receiver 1',
  ]);
});

it('clears places, drafts, cached pins and Recently deleted on replace', async () => {
  const {context, fakes, preview} = await createPreview(0);

  await applyRestore(context, {preview, mode: 'replace'});

  expect(await dumpDatabase(fakes.sql)).toMatchObject({
    savedPlaces: [],
    personalEntrances: [],
    privateNotes: [],
    noteDrafts: [],
    communityPinCache: [],
    contributions: [buildContribution()],
  });
});

it('keeps the settings and the sign-in on replace', async () => {
  const {context, preview} = await createPreview();
  const initialSettings = await getSettings(context.database);

  await applyRestore(context, {preview, mode: 'replace'});

  expect(await getSettings(context.database)).toEqual({
    ...initialSettings,
    dataRevision: 1,
    restoredSnapshotIds: ['snapshot'],
  });
});

it('refuses a replace that would remove a place saved after the preview', async () => {
  const {context, fakes, preview} = await createPreview();
  await savePlace(context, {address: buildPlaceAddress()});
  const expectedDump = await dumpDatabase(fakes.sql);

  await expect(
    applyRestore(context, {preview, mode: 'replace'}),
  ).rejects.toMatchObject({reason: 'previewOutdated'});

  expect(await dumpDatabase(fakes.sql)).toEqual(expectedDump);
});

it('keeps a rename made between the preview and a merge', async () => {
  const {context, preview} = await createPreview();
  await savePlace(context, {
    address: {...buildPlaceAddress(), id: 'place-0'},
    changes: {customName: 'Renamed'},
  });

  await applyRestore(context, {preview, mode: 'merge'});

  const {payload} = await readLocalPayload(context);
  expect(payload.places.map(place => place.customName)).toContain('Renamed');
});

it('does not record the snapshot after a sign-out', async () => {
  const {context, preview} = await createPreview();
  await signOut(context);

  await applyRestore(context, {preview, mode: 'merge'});

  expect((await getSettings(context.database)).restoredSnapshotIds).toEqual([]);
});

it('restores every record of a payload that spans several batches', async () => {
  const {context, preview} = await createPreview(1250);

  await applyRestore(context, {preview, mode: 'replace'});

  const {payload} = await readLocalPayload(context);
  expect(groupRecordsByPlace(payload)).toEqual(
    groupRecordsByPlace(preview.source.payload),
  );
});

it.each(['merge', 'replace'] as const)(
  'leaves the database unchanged when any statement of a %s fails',
  async mode => {
    // One more place than a batch holds.
    const {context, fakes, preview} = await createPreview(501);
    const initialDump = await dumpDatabase(fakes.sql);

    const dumps = await failEachStatement(fakes.sql, () =>
      applyRestore(context, {preview, mode}),
    );

    expect(dumps.length).toBeGreaterThan(15);
    expect(dumps).toEqual(dumps.map(() => initialDump));
  },
);
