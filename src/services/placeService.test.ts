import {
  countActivePlaces,
  findSavedPlace,
} from '@/database/savedPlaceRepository';
import {getSettings} from '@/database/settingsRepository';

import {getPlaceDetails, recordVisit, savePlace} from './placeService';
import {buildPlaceAddress, buildSavedPlace} from '../../dev/testing/builders';
import {createTestContext} from '../../dev/testing/createTestContext';

it('names a new place after its address line and unit', async () => {
  const {context} = await createTestContext();
  const address = {...buildPlaceAddress(), unitNumber: 'Suite 4'};

  await savePlace(context, {address});

  expect(await findSavedPlace(context.database, address.id)).toMatchObject({
    customName: '100 E Main St, Suite 4',
  });
});

it('creates one place for two concurrent saves', async () => {
  const {context} = await createTestContext();
  const address = buildPlaceAddress();

  await Promise.all([
    savePlace(context, {address}),
    savePlace(context, {address}),
  ]);

  expect(await countActivePlaces(context.database)).toBe(1);
});

it('keeps the entrance and note when a place is renamed', async () => {
  const address = buildPlaceAddress();
  const {context} = await createTestContext({
    places: [{...address, entrance: {label: 'Dock'}, note: 'Ring twice'}],
  });

  await savePlace(context, {address, changes: {customName: 'Depot'}});

  expect(await getPlaceDetails(context, address.id)).toMatchObject({
    place: {customName: 'Depot'},
    entrance: {label: 'Dock'},
    note: {text: 'Ring twice'},
  });
});

it('keeps updatedAt when the name is unchanged', async () => {
  const place = buildSavedPlace();
  const {context} = await createTestContext({places: [place]});

  await savePlace(context, {
    address: place,
    changes: {customName: place.customName},
  });

  expect(await findSavedPlace(context.database, place.id)).toEqual(place);
});

it('rolls back the whole edit when its changes are invalid', async () => {
  const {context} = await createTestContext();
  const edit = {address: buildPlaceAddress(), changes: {customName: ' '}};

  await expect(savePlace(context, edit)).rejects.toThrow('Enter a name.');

  expect(await countActivePlaces(context.database)).toBe(0);
});

it('changes only lastVisitedAt on a visit', async () => {
  const place = buildSavedPlace();
  const {context} = await createTestContext({places: [place]});

  await recordVisit(context, place.id);

  expect(await findSavedPlace(context.database, place.id)).toEqual({
    ...place,
    lastVisitedAt: expect.any(String),
  });
});

it('increments dataRevision for an edit but not for a visit', async () => {
  const {context} = await createTestContext();
  const address = buildPlaceAddress();

  await savePlace(context, {address});
  await recordVisit(context, address.id);

  expect(await getSettings(context.database)).toMatchObject({dataRevision: 1});
});
