import dayjs from 'dayjs';

import {
  buildConflictingContribution,
  buildContribution,
} from '../../dev/testing/communityBuilders';
import {captureScene} from '../support/captureScene';
import {openMyContributions} from '../support/communityFlows';
import {expect, test} from '../support/fixtures';
import {pressButton} from '../support/placeActions';

test('no contributions', async ({page, phone, server}) => {
  await phone.openApp();
  await openMyContributions(page);
  await captureScene(page, 'contributions-signed-out');

  await phone.openApp({account: await server.createAccount()});
  await openMyContributions(page);
  await captureScene(page, 'contributions-empty');
});

test('contributions in each state', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const contributions = [
    buildContribution({
      addressText: '1241 Elm St, Cincinnati, OH',
      kind: 'confirmation',
      state: 'accepted',
      label: null,
    }),
    buildConflictingContribution(),
    buildContribution({
      addressText: '2450 Maple Canyon Ave, Worthington, OH',
      kind: 'new',
      label: 'Second loading dock behind the parking garage, past the gate',
      errorCode: 'daily_limit_reached',
      nextAttemptAt: dayjs().add(5, 'hour').toISOString(),
    }),
  ].map((contribution, index) => ({
    ...contribution,
    id: `contribution-${index}`,
    uid: account.uid,
  }));
  await phone.openApp({account, rowsByTable: {contributions}});
  await openMyContributions(page);
  await expect(page.getByText('Rejected')).toBeVisible();
  await captureScene(page, 'contributions-list');

  await pressButton(page, /^Delete contribution for 2450/);
  await captureScene(page, 'contributions-delete');
});
