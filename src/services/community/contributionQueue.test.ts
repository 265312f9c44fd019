import {findCachedPin} from '@/database/communityPinCacheRepository';

import {removeContribution, submitContribution} from './contributionQueue';
import {PLACE_KEY} from '../../../dev/testing/communityBuilders';
import {
  ACCEPTANCE,
  createContributionQueue,
  DRAFT,
} from '../../../dev/testing/createContributionQueue';
import {deferReply} from '../../../dev/testing/deferReply';

it('sends only the allowlisted fields', async () => {
  const {context, api} = await createContributionQueue();

  await submitContribution(context, DRAFT);

  expect(JSON.parse(api.history.post[0]?.data)).toEqual({
    placeKey: PLACE_KEY,
    lat: DRAFT.lat,
    lon: DRAFT.lon,
    label: DRAFT.label,
    targetPinId: 'pin-1',
  });
});

it.each([
  {state: 'pending_local', isKeyReused: true},
  {state: 'rejected', isKeyReused: false},
] as const)(
  'has isKeyReused=$isKeyReused for a draft that repeats a $state contribution',
  async ({state, isKeyReused}) => {
    const {context, api} = await createContributionQueue({
      id: 'earlier',
      state,
    });

    await submitContribution(context, DRAFT);

    const key = api.history.post[0]!.headers?.['Idempotency-Key'];
    expect(key === 'earlier').toBe(isKeyReused);
  },
);

it('sends one request for a double tap', async () => {
  const {context, api} = await createContributionQueue();
  api.onPost('/contributions').reply(200, ACCEPTANCE);

  await Promise.all([
    submitContribution(context, DRAFT),
    submitContribution(context, DRAFT),
  ]);

  expect(api.history.post).toHaveLength(1);
});

it('has no result for a contribution that was deleted in flight and failed', async () => {
  const {context, api} = await createContributionQueue({id: 'deleted'});
  const request = deferReply(api.onPost('/contributions'));
  const submission = submitContribution(context, DRAFT);
  const sendReply = await request;
  await removeContribution(context, 'deleted');

  sendReply(503);

  expect(await submission).toBeNull();
});

it('sends nothing that it could not store', async () => {
  const {context, api, fakes} = await createContributionQueue();
  fakes.sql.failingStatementPattern = /INSERT INTO contributions/;

  await expect(submitContribution(context, DRAFT)).rejects.toThrow();

  expect(api.history.post).toHaveLength(0);
});

it.each([
  [401, {state: 'pending_local', error: null}],
  [429, {state: 'pending_local', errorCode: 'daily_limit_reached'}],
  [503, {state: 'pending_local', error: null}],
  [400, {state: 'rejected', error: 'The reason.'}],
  [409, {state: 'rejected', error: 'The reason.'}],
])('maps status %i to %j', async (status, expected) => {
  const {context, api} = await createContributionQueue();
  api.onPost('/contributions').reply(status, {message: 'The reason.'});

  expect(await submitContribution(context, DRAFT)).toMatchObject(expected);
});

it('replaces only the unresolved contribution for the same place', async () => {
  const {context, listQueue} = await createContributionQueue(
    {id: 'accepted', state: 'accepted'},
    {id: 'other-place', placeKey: 'other-key'},
    {id: 'replaced'},
  );

  const newest = await submitContribution(context, DRAFT);

  expect((await listQueue()).map(({id}) => id)).toEqual([
    newest.id,
    'other-place',
    'accepted',
  ]);
});

it('does not requeue a contribution that was replaced in flight', async () => {
  const {context, api, listQueue} = await createContributionQueue();
  const firstRequest = deferReply(api.onPost('/contributions'));
  const firstSubmission = submitContribution(context, DRAFT);
  const sendReply = await firstRequest;
  await submitContribution(context, {...DRAFT, label: 'Newest'});

  sendReply(503);
  await firstSubmission;

  expect(await listQueue()).toMatchObject([{label: 'Newest'}]);
});

it('does not cache the pin in the response', async () => {
  const {context, api} = await createContributionQueue();
  api.onPost('/contributions').reply(200, ACCEPTANCE);

  await submitContribution(context, DRAFT);

  expect(await findCachedPin(context.database, PLACE_KEY)).toBeNull();
});
