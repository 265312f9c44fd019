import {listContributions} from '@/database/contributionRepository';
import type {Contribution} from '@/models/contribution';

import {buildContribution, buildServerPin} from './communityBuilders';
import {createTestContext, type TestContext} from './createTestContext';

export const DRAFT = buildContribution();
const {lat, lon, label} = DRAFT;

/** The response body with which the server accepts `DRAFT`. */
export const ACCEPTANCE = {pin: buildServerPin({id: 'pin-2', lat, lon, label})};

export async function createContributionQueue(
  ...contributions: Partial<Contribution>[]
): Promise<TestContext & {listQueue: () => Promise<Contribution[]>}> {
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
