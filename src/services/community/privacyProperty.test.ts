import fc from 'fast-check';

import {findCachedPin} from '@/database/communityPinCacheRepository';
import {listContributions} from '@/database/contributionRepository';
import {
  createContributionDraft,
  createResendDraft,
  getContributionAddress,
} from '@/models/contribution';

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
import {reportError} from '../errorReporting';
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
const ALLOWED_FIELDS = ['placeKey', 'lat', 'lon', 'label', 'targetPinId'];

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
  overlapsNextStep: fc.boolean(),
});

it('never changes a personal entrance or sends private text, for any sequence of community operations', async () => {
  let contributionRequestCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: 'grapheme'}),
      fc.array(stepArbitrary, {minLength: 5, maxLength: 25}),
      async (noteText, steps) => {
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
        const {context, api, fakes} = testContext;
        const initialDetails = await getPlaceDetails(context, ADDRESS.id);

        const operations = [];
        for (const {operationName, status, pin, overlapsNextStep} of steps) {
          api.resetHandlers();
          api.onPost('/auth/verify').reply(200, TEST_CREDENTIALS);
          api.onAny().reply(status, {pin});
          operations.push(
            OPERATIONS[operationName]!(testContext).catch(error =>
              reportError(fakes.crashReporter, error),
            ),
          );
          if (!overlapsNextStep) {
            await Promise.all(operations);
          }
        }
        await Promise.all(operations);

        expect(fakes.crashReporter.errors).toEqual([]);
        expect(await getPlaceDetails(context, ADDRESS.id)).toEqual(
          initialDetails,
        );
        for (const {url, params, headers, data} of api.history) {
          expect(JSON.stringify([url, params, headers, data])).not.toContain(
            PRIVATE_MARKER,
          );
        }
        for (const {data} of api.history.filter(
          ({url}) => url === '/contributions',
        )) {
          expect(ALLOWED_FIELDS).toEqual(
            expect.arrayContaining(Object.keys(JSON.parse(data))),
          );
          contributionRequestCount++;
        }
      },
    ),
  );

  expect(contributionRequestCount).toBeGreaterThan(50);
});
