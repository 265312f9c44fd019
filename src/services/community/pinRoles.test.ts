import {findPinRole} from '@/database/pinRoleRepository';

import {removeContribution, submitContribution} from './contributionQueue';
import {buildServerPin} from '../../../dev/testing/communityBuilders';
import {
  ACCEPTANCE,
  createContributionQueue,
  DRAFT,
} from '../../../dev/testing/createContributionQueue';
import {deleteAccount} from '../account/accountService';

it('keeps the author role after the contribution is deleted', async () => {
  const {context, api} = await createContributionQueue();
  api.onPost('/contributions').reply(200, ACCEPTANCE);
  const contribution = await submitContribution(context, DRAFT);

  await removeContribution(context, contribution!.id);

  expect(await findPinRole(context.database, 'pin-2')).toBe('author');
});

it('keeps the author role after the account is deleted', async () => {
  const {context, api} = await createContributionQueue();
  api.onAny().reply(200, ACCEPTANCE);
  await submitContribution(context, DRAFT);

  await deleteAccount(context);

  expect(await findPinRole(context.database, 'pin-2')).toBe('author');
});

it.each([
  ['own_pin', 'author'],
  ['already_confirmed', 'confirmer'],
])('maps the rejection %s to the role %s', async (code, expectedRole) => {
  const {context, api} = await createContributionQueue();
  api.onPost('/contributions').reply(400, {code});

  await submitContribution(context, DRAFT);

  expect(await findPinRole(context.database, 'pin-1')).toBe(expectedRole);
});

it('records no authorship when a repeated request returns another pin', async () => {
  const {context, api} = await createContributionQueue();
  api.onPost('/contributions').reply(200, {pin: buildServerPin({id: 'pin-3'})});

  await submitContribution(context, DRAFT);

  expect(await findPinRole(context.database, 'pin-3')).toBeNull();
});
