import {act, fireEvent, screen} from '@testing-library/react-native';

import {moveCoordinates} from '@/models/geometry';

import {buildServerPin} from '../../../dev/testing/communityBuilders';
import {TEST_CREDENTIALS} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';
import {emitAppState} from '../../../dev/testing/emitAppState';
import {
  findButton,
  renderCommunityLayer,
  renderCommunityPlace,
} from '../../../dev/testing/renderCommunityLayer';

async function renderSheet({hasPin = true} = {}) {
  const app = await renderCommunityLayer({
    prepare: ({api}) => {
      const body = {pin: hasPin ? buildServerPin() : null};
      api.onGet('/pins').reply(200, body);
      api.onPost('/contributions').reply(200, body);
    },
  });
  await app.user.press(
    await findButton(hasPin ? 'Suggest correction' : 'Share new entrance'),
  );
  return {
    ...app,
    labelField: await screen.findByLabelText('Public label (optional)'),
    movePinNorth: (distanceMeters: number) =>
      act(async () =>
        app.fakes.map
          .getTopCanvas()
          .dragTo(moveCoordinates(buildServerPin(), 'north', distanceMeters)),
      ),
  };
}

it('takes only the position from the personal entrance', async () => {
  const {user, api} = await renderSheet({hasPin: false});

  await user.press(await findButton('Start from my entrance'));
  await user.press(await findButton('Share entrance'));

  await screen.findByText('Entrance shared. Thank you!');
  expect(JSON.parse(api.history.post[0]?.data).label).toBeNull();
});

it('corrects the label without moving the pin', async () => {
  const {user, api, labelField} = await renderSheet();
  const {lat, lon} = buildServerPin();

  await user.paste(labelField, ' West   lobby ');
  await user.press(await findButton('Send correction'));

  await screen.findByText('Correction sent. Thank you!');
  expect(JSON.parse(api.history.post[0]?.data)).toMatchObject({
    lat,
    lon,
    label: 'West lobby',
    targetPinId: 'pin-1',
  });
});

it('warns about a sensitive label', async () => {
  const {user, labelField} = await renderSheet();

  await user.paste(labelField, 'Gate 4821');

  expect(screen.getByText(/This label is public/)).toBeOnTheScreen();
});

it.each([
  {
    label: 'East  lobby ',
    distanceMeters: 0,
    expectedError: /Move the pin or change the label/,
  },
  {
    label: 'x'.repeat(61),
    distanceMeters: 20,
    expectedError: /60 characters or fewer/,
  },
  {label: 'Gate', distanceMeters: 3100, expectedError: /too far to share/},
])(
  'refuses to send with $expectedError',
  async ({label, distanceMeters, expectedError}) => {
    const {user, api, labelField, movePinNorth} = await renderSheet();
    await user.paste(labelField, label);
    await movePinNorth(distanceMeters);

    await user.press(await findButton('Send correction'));

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(api.history.post).toHaveLength(0);
  },
);

it('asks before sending a pin more than 500 m from the address', async () => {
  const {user, api, movePinNorth} = await renderSheet();
  await movePinNorth(600);

  await user.press(await findButton('Send correction'));
  const confirmButton = await findButton('Send anyway');
  expect(api.history.post).toHaveLength(0);
  await user.press(confirmButton);

  expect(
    await screen.findByText('Correction sent. Thank you!'),
  ).toBeOnTheScreen();
});

it('keeps the form when the contribution cannot be stored', async () => {
  const {user, fakes, labelField} = await renderSheet();
  await user.paste(labelField, 'West lobby');
  fakes.sql.failingStatementPattern = /INSERT INTO contributions/;

  await user.press(await findButton('Send correction'));

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(labelField).toHaveDisplayValue('West lobby');
});

it('shows the daily limit on the place after 429', async () => {
  const {user, api, movePinNorth} = await renderSheet();
  api
    .onPost('/contributions')
    .reply(429, {code: 'daily_limit_reached'}, {'retry-after': '3600'});
  await movePinNorth(20);

  await user.press(await findButton('Send correction'));

  expect(
    await screen.findByText(
      /20 contributions a day. This one will be sent after/,
    ),
  ).toBeOnTheScreen();
});

it('asks before discarding a moved pin', async () => {
  const {user, movePinNorth} = await renderSheet();
  await movePinNorth(20);

  await user.press(await findButton('Close'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('closes without waiting for a slow response', async () => {
  const {user, api, movePinNorth} = await renderSheet();
  api.resetHandlers();
  const request = deferReply(api.onPost('/contributions'));
  await movePinNorth(20);

  await user.press(await findButton('Send correction'));

  expect(await screen.findByText('Sending')).toBeVisible();
  (await request)(503);
});

it('keeps the form through a sign-in after the session expires', async () => {
  const {user, api, fakes, labelField} = await renderSheet();
  api.onPost(/auth/).reply(200, TEST_CREDENTIALS);
  await user.paste(labelField, 'West lobby');
  fakes.secureStorage.credentials = null;
  await emitAppState('active');

  await user.press(await findButton('Sign in to send'));
  await user.press(await findButton('Send code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '407215');
  await user.press(await findButton('Send correction'));

  await screen.findByText('Correction sent. Thank you!');
  expect(JSON.parse(api.history.post.at(-1)?.data).label).toBe('West lobby');
});

it('says that a conflicting correction needs a review', async () => {
  const {user, api, movePinNorth} = await renderSheet();
  api.onPost('/contributions').reply(409, {code: 'stale_target_pin'});
  await movePinNorth(20);

  await user.press(await findButton('Send correction'));

  expect(await screen.findByText(/Review and resend yours/)).toBeOnTheScreen();
});

it('does not claim that the address has no pin when the read after sharing fails', async () => {
  const {user, api, movePinNorth} = await renderSheet({hasPin: false});
  await movePinNorth(20);
  api.onGet('/pins').networkError();

  await user.press(await findButton('Share entrance'));

  expect(
    await screen.findByText(/Could not load the community pin/),
  ).toBeVisible();
});

it('waits for the current pin before choosing between a new entrance and a correction', async () => {
  const {user, api} = await renderCommunityPlace({prepare: undefined});
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Contribute'));
  const retryButton = await findButton('Retry');
  api.onGet('/pins').reply(200, {pin: buildServerPin()});

  await user.press(retryButton);

  expect(await findButton('Send correction')).toBeOnTheScreen();
});

it('returns to the Community layer when opened from the menu', async () => {
  const {user} = await renderCommunityPlace();
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Contribute'));

  await user.press(await findButton('Close'));

  expect(await screen.findByRole('tab', {name: 'Community'})).toBeSelected();
});
