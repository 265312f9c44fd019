import {act, screen} from '@testing-library/react-native';

import {
  buildConflictingContribution,
  buildContribution,
  buildServerPin,
} from '../../../dev/testing/communityBuilders';
import {
  findButton,
  renderMyContributions,
} from '../../../dev/testing/renderCommunityLayer';

it('does not list the contributions of another account', async () => {
  await renderMyContributions({
    rowsByTable: {contributions: [buildContribution({uid: 'other-uid'})]},
  });

  expect(await screen.findByText('No contributions yet')).toBeVisible();
});

it('shows the reason for a rejection', async () => {
  await renderMyContributions({
    rowsByTable: {
      contributions: [
        buildContribution({state: 'rejected', error: 'The reason.'}),
      ],
    },
  });

  expect(await screen.findByText('The reason.')).toBeOnTheScreen();
});

it('deletes a contribution', async () => {
  const {user} = await renderMyContributions({
    rowsByTable: {contributions: [buildContribution({state: 'rejected'})]},
  });

  await user.press(await findButton(/^Delete contribution/));
  await user.press(await findButton('Delete'));

  expect(await screen.findByText('No contributions yet')).toBeVisible();
});

it('says that the pin stays public when it is accepted during the delete confirmation', async () => {
  const {user, api, setOnline} = await renderMyContributions({
    isOnline: false,
    rowsByTable: {contributions: [buildContribution()]},
  });
  await user.press(await findButton(/^Delete contribution/));
  api.onAny().reply(200, {pin: buildServerPin()});

  await setOnline(true);

  expect(await screen.findByText(/pin stays public/)).toBeOnTheScreen();
});

it.each([
  {situation: 'was removed', pin: null},
  {situation: 'is from this phone', pin: buildServerPin({id: 'own-pin'})},
])(
  'offers to delete a conflicting confirmation when the pin $situation',
  async ({pin}) => {
    const {user, api} = await renderMyContributions({
      rowsByTable: {
        contributions: [buildConflictingContribution({kind: 'confirmation'})],
        pinRoles: [{communityPinId: 'own-pin', role: 'author'}],
      },
    });
    api.onGet('/pins').reply(200, {pin});

    await user.press(await findButton('Review and resend'));
    await user.press(await findButton('Delete this contribution'));

    expect(await screen.findByText('No contributions yet')).toBeVisible();
  },
);

it('resends a conflicting contribution against the current pin', async () => {
  const {user, api} = await renderMyContributions({
    rowsByTable: {contributions: [buildConflictingContribution()]},
  });
  api.onAny().reply(200, {pin: buildServerPin({id: 'pin-2'})});

  await user.press(await findButton('Review and resend'));
  await user.press(await findButton('Send correction'));

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(JSON.parse(api.history.post[0]?.data).targetPinId).toBe('pin-2');
});

it('retries a failed contribution after its backoff', async () => {
  jest.useFakeTimers({advanceTimers: true});
  const {api} = await renderMyContributions({
    rowsByTable: {contributions: [buildContribution()]},
  });
  await screen.findByText('Pending');
  api.onAny().reply(200, {pin: buildServerPin()});

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});
