import {uniq} from 'es-toolkit';
import fc from 'fast-check';

import {findCachedPin} from '@/database/communityPinCacheRepository';
import {listContributions} from '@/database/contributionRepository';
import {
  createContributionDraft,
  createResendDraft,
  getContributionAddress,
} from '@/models/contribution';
import {ExpectedError} from '@/models/expectedError';

import {buildPlaceAddress} from '../../../dev/testing/builders';
import {
  buildServerPin,
  PLACE_KEY,
} from '../../../dev/testing/communityBuilders';
import {
  createTestContext,
  TEST_CREDENTIALS,
  type TestContext,
} from '../../../dev/testing/createTestContext';
import {deleteAccount, signIn, signOut} from '../account/accountService';
import {getPlaceDetails} from '../placeService';
import {refreshCommunityPin} from './communityPinService';
import {
  removeContribution,
  sendQueuedContributions,
  submitContribution,
} from './contributionQueue';

const ADDRESS = buildPlaceAddress();
const CONTRIBUTION_ADDRESS = getContributionAddress(ADDRESS)!;
// JSON and URL encoding leave it unchanged, unlike the arbitrary text that follows it.
const PRIVATE_MARKER = 'PRIVATEMARKER';
const PROPERTY_OPTIONS = {numRuns: 40};
const OTHER_CREDENTIALS = {uid: 'other-uid', token: 'other-token'};

type Operation = (testContext: TestContext) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  refreshPin: ({context}) => refreshCommunityPin(context, PLACE_KEY),
  shareEntrance: async ({context}) => {
    const {place, entrance, note} = (await getPlaceDetails(
      context,
      ADDRESS.id,
    ))!;
    // Passes whole private records, which the types permit a caller to do.
    const content = {...place, ...note, ...entrance!, label: 'Side door'};
    const pin = await findCachedPin(context.database, PLACE_KEY);
    await submitContribution(
      context,
      createContributionDraft(getContributionAddress(place)!, content, pin),
    );
  },
  confirmPin: async ({context}) => {
    const pin = await findCachedPin(context.database, PLACE_KEY);
    return (
      pin &&
      submitContribution(
        context,
        createContributionDraft(CONTRIBUTION_ADDRESS, pin, pin),
      )
    );
  },
  resendNewest: async ({context}) => {
    const [newest] = await listContributions(context.database, 'test-uid');
    const pin = await findCachedPin(context.database, PLACE_KEY);
    const draft = newest && createResendDraft(newest, pin);
    return draft && submitContribution(context, draft);
  },
  removeNewest: async ({context}) => {
    const [newest] = await listContributions(context.database, 'test-uid');
    return newest && removeContribution(context, newest.id);
  },
  sendQueue: ({context}) =>
    sendQueuedContributions(context, {skipBackoff: true}),
  toggleNetwork: async ({fakes: {connectivity}}) =>
    connectivity.setOnline(!connectivity.isOnline()),
  signIn: ({context}) =>
    signIn(context, {email: 'driver@doormark.test', code: '407215'}),
  signOut: ({context}) => signOut(context),
  deleteAccount: ({context}) => deleteAccount(context),
};

const serverPinArbitrary = fc
  .record({
    id: fc.uuid(),
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lon: fc.double({min: -180, max: 180, noNaN: true}),
    label: fc.option(fc.string()),
  })
  .map(buildServerPin);

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  status: fc.oneof(fc.constant(200), fc.constantFrom(400, 401, 409, 429, 503)),
  pin: fc.option(serverPinArbitrary),
  credentials: fc.constantFrom(TEST_CREDENTIALS, OTHER_CREDENTIALS),
  overlapsNextStep: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  noteText: fc.string({unit: 'grapheme'}),
  steps: fc.array(stepArbitrary, {minLength: 10, maxLength: 25}),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario({noteText, steps}: Scenario) {
  const testContext = await createTestContext({
    isSignedIn: true,
    places: [
      {
        ...ADDRESS,
        customName: PRIVATE_MARKER,
        unitNumber: PRIVATE_MARKER,
        entrance: {label: PRIVATE_MARKER},
        note: PRIVATE_MARKER + noteText,
      },
    ],
  });
  const {context, api} = testContext;
  const initialDetails = await getPlaceDetails(context, ADDRESS.id);
  // Its request has no stub, so every scenario starts with a queued contribution.
  await OPERATIONS.shareEntrance!(testContext);

  const operations = [];
  for (const step of steps) {
    api.resetHandlers();
    api.onPost('/auth/verify').reply(200, step.credentials);
    api.onAny().reply(step.status, {pin: step.pin});
    operations.push(
      OPERATIONS[step.operationName]!(testContext).catch(error =>
        expect(error).toBeInstanceOf(ExpectedError),
      ),
    );
    if (!step.overlapsNextStep) {
      await Promise.all(operations);
    }
  }
  await Promise.all(operations);
  return {...testContext, initialDetails};
}

describe('any sequence of community operations', () => {
  it('leaves the place, its personal entrance and its note unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const {context, initialDetails} = await runScenario(scenario);

        expect(await getPlaceDetails(context, ADDRESS.id)).toEqual(
          initialDetails,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts no private text in a request', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const {api} = await runScenario(scenario);

        const requests = api.history.map(({url, params, headers, data}) => [
          url,
          params,
          headers,
          data,
        ]);
        expect(JSON.stringify(requests)).not.toContain(PRIVATE_MARKER);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sends a contribution only with the token of the account that made it', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const {api} = await runScenario(scenario);

        const firstKey = api.history[0]?.headers?.['Idempotency-Key'];
        const authorizations = api.history
          .filter(({headers}) => headers?.['Idempotency-Key'] === firstKey)
          .map(({headers}) => headers?.Authorization);
        expect(uniq(authorizations)).toEqual(['Bearer test-token']);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
