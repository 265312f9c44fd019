import {findCachedPin} from '@/database/communityPinCacheRepository';
import {listContributions} from '@/database/contributionRepository';
import {findPinRole} from '@/database/pinRoleRepository';
import type {Contribution} from '@/models/contribution';

import {
  removeContribution,
  sendQueuedContributions,
  submitContribution,
} from './contributionQueue';
import {
  buildContribution,
  buildServerPin,
  PLACE_KEY,
} from '../../../dev/testing/communityBuilders';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';
import {deleteAccount} from '../account/accountService';

const DRAFT = buildContribution();
const {lat, lon, label} = DRAFT;
const ACCEPTANCE = {pin: buildServerPin({id: 'pin-2', lat, lon, label})};

async function createQueue(...contributions: Partial<Contribution>[]) {
  const testContext = await createTestContext({
    isSignedIn: true,
    rowsByTable: {contributions: contributions.map(buildContribution)},
  });
  return {
    ...testContext,
    listQueue: () =>
      listContributions(testContext.context.database, 'test-uid'),
  };
}

function advanceClock(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick'],
  });
});

describe('submitContribution', () => {
  it('sends only the allowlisted fields', async () => {
    const {context, api} = await createQueue();

    await submitContribution(context, DRAFT);

    expect(JSON.parse(api.history.post[0]?.data)).toEqual({
      placeKey: PLACE_KEY,
      lat,
      lon,
      label,
      targetPinId: 'pin-1',
    });
  });

  it.each([
    {state: 'pending_local', isKeyReused: true},
    {state: 'rejected', isKeyReused: false},
  ] as const)(
    'has isKeyReused=$isKeyReused for a draft that repeats a $state contribution',
    async ({state, isKeyReused}) => {
      const {context, api} = await createQueue({id: 'earlier', state});

      await submitContribution(context, DRAFT);

      const key = api.history.post[0]!.headers?.['Idempotency-Key'];
      expect(key === 'earlier').toBe(isKeyReused);
    },
  );

  it('sends one request for a double tap', async () => {
    const {context, api} = await createQueue();
    api.onPost('/contributions').reply(200, ACCEPTANCE);

    await Promise.all([
      submitContribution(context, DRAFT),
      submitContribution(context, DRAFT),
    ]);

    expect(api.history.post).toHaveLength(1);
  });

  it('has no result for a contribution that was deleted in flight and failed', async () => {
    const {context, api} = await createQueue({id: 'deleted'});
    const request = deferReply(api.onPost('/contributions'));
    const submission = submitContribution(context, DRAFT);
    const sendReply = await request;
    await removeContribution(context, 'deleted');

    sendReply(503);

    expect(await submission).toBeNull();
  });

  it('sends nothing that it could not store', async () => {
    const {context, api, fakes} = await createQueue();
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
    const {context, api} = await createQueue();
    api.onPost('/contributions').reply(status, {message: 'The reason.'});

    expect(await submitContribution(context, DRAFT)).toMatchObject(expected);
  });

  it('replaces only the unresolved contribution for the same place', async () => {
    const {context, listQueue} = await createQueue(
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
    const {context, api, listQueue} = await createQueue();
    const firstRequest = deferReply(api.onPost('/contributions'));
    const firstSubmission = submitContribution(context, DRAFT);
    const sendReply = await firstRequest;
    await submitContribution(context, {...DRAFT, label: 'Newest'});

    sendReply(503);
    await firstSubmission;

    expect(await listQueue()).toMatchObject([{label: 'Newest'}]);
  });

  it('does not cache the pin in the response', async () => {
    const {context, api} = await createQueue();
    api.onPost('/contributions').reply(200, ACCEPTANCE);

    await submitContribution(context, DRAFT);

    expect(await findCachedPin(context.database, PLACE_KEY)).toBeNull();
  });

  it('keeps the author role after the contribution is deleted', async () => {
    const {context, api} = await createQueue();
    api.onPost('/contributions').reply(200, ACCEPTANCE);
    const contribution = await submitContribution(context, DRAFT);

    await removeContribution(context, contribution!.id);

    expect(await findPinRole(context.database, 'pin-2')).toBe('author');
  });

  it('keeps the author role after the account is deleted', async () => {
    const {context, api} = await createQueue();
    api.onAny().reply(200, ACCEPTANCE);
    await submitContribution(context, DRAFT);

    await deleteAccount(context);

    expect(await findPinRole(context.database, 'pin-2')).toBe('author');
  });

  it.each([
    ['own_pin', 'author'],
    ['already_confirmed', 'confirmer'],
  ])('maps the rejection %s to the role %s', async (code, expectedRole) => {
    const {context, api} = await createQueue();
    api.onPost('/contributions').reply(400, {code});

    await submitContribution(context, DRAFT);

    expect(await findPinRole(context.database, 'pin-1')).toBe(expectedRole);
  });

  it('records no authorship when a repeated request returns another pin', async () => {
    const {context, api} = await createQueue();
    api
      .onPost('/contributions')
      .reply(200, {pin: buildServerPin({id: 'pin-3'})});

    await submitContribution(context, DRAFT);

    expect(await findPinRole(context.database, 'pin-3')).toBeNull();
  });
});

describe('sendQueuedContributions', () => {
  it('retries an interrupted request once, under its original key', async () => {
    const {context, api, listQueue} = await createQueue({state: 'sent'});
    api.onPost('/contributions').reply(200, ACCEPTANCE);

    await Promise.all([
      sendQueuedContributions(context, {skipBackoff: true}),
      sendQueuedContributions(context, {skipBackoff: true}),
    ]);

    expect(
      api.history.post.map(({headers}) => headers?.['Idempotency-Key']),
    ).toEqual(['contribution-1']);
    expect(await listQueue()).toMatchObject([{state: 'accepted'}]);
  });

  it.each<Partial<Contribution>>([
    {uid: 'other-uid'},
    {state: 'rejected'},
    {state: 'accepted'},
  ])('does not send a contribution with %j', async contribution => {
    const {context, api} = await createQueue(contribution);

    await sendQueuedContributions(context, {skipBackoff: true});

    expect(api.history.post).toHaveLength(0);
  });

  it('doubles the backoff after each failure', async () => {
    const {context, api} = await createQueue({});
    const startEpochMs = Date.now();
    const attemptSeconds: number[] = [];
    api.onPost('/contributions').reply(() => {
      attemptSeconds.push((Date.now() - startEpochMs) / 1000);
      return [503];
    });

    for (let second = 0; second < 40; second++) {
      await sendQueuedContributions(context, {skipBackoff: false});
      advanceClock(1);
    }

    expect(attemptSeconds).toEqual([0, 5, 15, 35]);
  });

  it.each([
    {elapsedSeconds: 599, expectedRequestCount: 1},
    {elapsedSeconds: 600, expectedRequestCount: 2},
    {elapsedSeconds: -90_000, expectedRequestCount: 2},
  ])(
    'makes $expectedRequestCount requests by $elapsedSeconds s after Retry-After: 600',
    async ({elapsedSeconds, expectedRequestCount}) => {
      const {context, api} = await createQueue();
      api.onPost('/contributions').reply(429, {}, {'retry-after': '600'});
      await submitContribution(context, DRAFT);

      advanceClock(elapsedSeconds);
      await sendQueuedContributions(context, {skipBackoff: true});

      expect(api.history.post).toHaveLength(expectedRequestCount);
    },
  );
});
