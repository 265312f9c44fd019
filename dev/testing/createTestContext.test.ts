import {sendRequest} from '@/api/apiClient';
import {countActivePlaces} from '@/database/savedPlaceRepository';

import {createTestContext} from './createTestContext';
import {buildSamplePlaces} from './samplePlaces';
import {seedDatabase} from './seedDatabase';

it('does not duplicate sample places that are seeded twice', async () => {
  const {context} = await createTestContext({places: buildSamplePlaces()});

  await seedDatabase(context.database, {places: buildSamplePlaces()});

  expect(await countActivePlaces(context.database)).toBe(5);
});

it('answers a stubbed request', async () => {
  const {context, api} = await createTestContext();
  api.onGet('/pins').reply(200, {pin: null});

  expect(await sendRequest(context.apiClient, {url: '/pins'})).toEqual({
    pin: null,
  });
});

it('fails a request without a stub with no response', async () => {
  const {context} = await createTestContext();

  await expect(
    sendRequest(context.apiClient, {url: '/pins'}),
  ).rejects.toMatchObject({status: null});
});
