import type {Contribution} from '@/models/contribution';

import {sendQueuedContributions, submitContribution} from './contributionQueue';
import {
  ACCEPTANCE,
  createContributionQueue,
  DRAFT,
} from '../../../dev/testing/createContributionQueue';

function advanceClock(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick'],
  });
});

it('retries an interrupted request once, under its original key', async () => {
  const {context, api, listQueue} = await createContributionQueue({
    state: 'sent',
  });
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
  const {context, api} = await createContributionQueue(contribution);

  await sendQueuedContributions(context, {skipBackoff: true});

  expect(api.history.post).toHaveLength(0);
});

it('doubles the backoff after each failure', async () => {
  const {context, api} = await createContributionQueue({});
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
    const {context, api} = await createContributionQueue();
    api.onPost('/contributions').reply(429, {}, {'retry-after': '600'});
    await submitContribution(context, DRAFT);

    advanceClock(elapsedSeconds);
    await sendQueuedContributions(context, {skipBackoff: true});

    expect(api.history.post).toHaveLength(expectedRequestCount);
  },
);
