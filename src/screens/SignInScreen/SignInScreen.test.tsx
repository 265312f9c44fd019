import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {TEST_CREDENTIALS} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';
import {
  findButton,
  renderMyContributions,
} from '../../../dev/testing/renderCommunityLayer';

async function renderEmailStep(email = 'pat@example.com') {
  const app = await renderMyContributions({isSignedIn: false});
  await app.user.press(await findButton('Sign in'));
  await app.user.paste(await screen.findByLabelText('Email'), email);
  return app;
}

async function renderCodeStep() {
  const app = await renderEmailStep();
  app.api.onPost('/auth/request').reply(202);
  await app.user.press(await findButton('Send code'));
  return {...app, codeField: await screen.findByLabelText('6-digit code')};
}

it('signs in with a pasted code and returns to the previous screen', async () => {
  const {api, codeField} = await renderCodeStep();
  api
    .onPost('/auth/verify', {email: 'pat@example.com', code: '407215'})
    .reply(200, TEST_CREDENTIALS);

  fireEvent.changeText(codeField, ' 407 215 ');

  expect(await screen.findByText('No contributions yet')).toBeVisible();
});

it('announces a sign-in that completes after the screen has closed', async () => {
  const {user, api, codeField} = await renderCodeStep();
  const request = deferReply(api.onPost('/auth/verify'));
  fireEvent.changeText(codeField, '407215');
  await user.press(await findButton('Back'));

  (await request)(200, TEST_CREDENTIALS);

  expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
});

it('refuses a malformed email address without a request', async () => {
  const {user, api} = await renderEmailStep('pat@');

  await user.press(await findButton('Send code'));

  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  expect(api.history.post).toHaveLength(0);
});

it('explains that signing in needs a connection', async () => {
  const {setOnline} = await renderEmailStep();

  await setOnline(false);

  expect(screen.getByText(/Signing in needs a connection/)).toBeVisible();
});

it('lets a rate-limited user enter the code that was already sent', async () => {
  const {user, api} = await renderEmailStep();
  api
    .onPost('/auth/request')
    .reply(429, {code: 'rate_limited'}, {'retry-after': '42'});

  await user.press(await findButton('Send code'));
  await screen.findByText(/A code was just requested.*in 1 minute/);
  await user.press(await findButton('I have a code'));

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

it.each([
  [400, 'incorrect_code', /That code isn’t right/],
  [400, 'expired_code', /That code no longer works/],
  [429, 'too_many_attempts', /Too many wrong codes.*in 2 hours/],
  [429, 'rate_limited', /Too many codes requested.*in 2 hours/],
  [403, 'account_deactivated', /deactivated/],
])(
  'explains %i %s and clears the code',
  async (status, code, expectedMessage) => {
    const {api, codeField} = await renderCodeStep();
    api.onPost('/auth/verify').reply(status, {code}, {'retry-after': '7000'});

    fireEvent.changeText(codeField, '407215');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(codeField).toHaveDisplayValue('');
  },
);

it('retries the same code after a network failure', async () => {
  const {user, api, codeField} = await renderCodeStep();
  fireEvent.changeText(codeField, '407215');
  const retryButton = await findButton('Retry');
  api.onPost('/auth/verify').reply(200, TEST_CREDENTIALS);

  await user.press(retryButton);

  expect(await screen.findByText('No contributions yet')).toBeVisible();
});

it('offers a new code after 60 seconds', async () => {
  jest.useFakeTimers({advanceTimers: true});
  const {user} = await renderCodeStep();
  expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();

  jest.setSystemTime(Date.now() + 60_000);
  await user.press(await findButton('Send a new code'));

  expect(await screen.findByText(/We sent a new code/)).toBeVisible();
});

it('withdraws "I have a code" when the email address is edited', async () => {
  const {user, api} = await renderEmailStep();
  api.onPost('/auth/request').reply(429, {code: 'rate_limited'});
  await user.press(await findButton('Send code'));
  const codeButton = await findButton('I have a code');

  await user.paste(screen.getByLabelText('Email'), 'sam@example.com');

  await waitFor(() => expect(codeButton).not.toBeOnTheScreen());
});

it('keeps the caret of the code field, without which a phone offers no Paste', async () => {
  const {codeField} = await renderCodeStep();

  expect(codeField).not.toHaveProp('caretHidden', true);
});
