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

it('shows the reason for a rejection and deletes the contribution', async () => {
  const contribution = buildContribution({
    state: 'rejected',
    error: 'The reason.',
  });
  const {user} = await renderMyContributions({
    rowsByTable: {contributions: [contribution]},
  });
  await screen.findByText('The reason.');

  await user.press(await findButton(/^Delete contribution/));
  await user.press(await findButton('Delete'));

  expect(await screen.findByText('No contributions yet')).toBeVisible();
});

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
