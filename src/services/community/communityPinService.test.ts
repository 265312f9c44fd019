import {findCachedPin} from '@/database/communityPinCacheRepository';

import {refreshCommunityPin} from './communityPinService';
import {
  buildCachedPin,
  buildServerPin,
  PLACE_KEY,
} from '../../../dev/testing/communityBuilders';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';

function createContextWithCachedPin() {
  return createTestContext({
    isSignedIn: true,
    rowsByTable: {communityPinCache: [buildCachedPin()]},
  });
}

it('replaces the cached pin without sending the token', async () => {
  const {context, api} = await createContextWithCachedPin();
  api
    .onGet('/pins')
    .reply(200, {pin: buildServerPin({id: 'pin-2', label: null})});

  await refreshCommunityPin(context, PLACE_KEY);

  expect(await findCachedPin(context.database, PLACE_KEY)).toMatchObject({
    communityPinId: 'pin-2',
    label: null,
  });
  expect(api.history.get[0]?.headers).not.toHaveProperty('Authorization');
});

it('removes a pin that the server no longer has', async () => {
  const {context, api} = await createContextWithCachedPin();
  api.onGet('/pins').reply(200, {pin: null});

  await refreshCommunityPin(context, PLACE_KEY);

  expect(await findCachedPin(context.database, PLACE_KEY)).toBeNull();
});

it.each([
  [503, {}],
  [404, {}],
  [200, {}],
  [200, '<html>Wi-Fi login</html>'],
])('keeps the cache after status %i with body %j', async (status, body) => {
  const {context, api} = await createContextWithCachedPin();
  api.onGet('/pins').reply(status, body);

  await expect(refreshCommunityPin(context, PLACE_KEY)).rejects.toThrow();

  expect(await findCachedPin(context.database, PLACE_KEY)).toEqual(
    buildCachedPin(),
  );
});

it('ignores a response that arrives after that of a later request', async () => {
  const {context, api} = await createContextWithCachedPin();
  const firstRequest = deferReply(api.onGet('/pins'));
  api.onGet('/pins').reply(200, {pin: buildServerPin({id: 'pin-2'})});
  const firstRefresh = refreshCommunityPin(context, PLACE_KEY);
  await refreshCommunityPin(context, PLACE_KEY);

  (await firstRequest)(200, {pin: null});
  await firstRefresh;

  expect(await findCachedPin(context.database, PLACE_KEY)).toMatchObject({
    communityPinId: 'pin-2',
  });
});
