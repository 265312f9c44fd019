import {captureScene} from '../support/captureScene';
import {openMyContributions, requestCode} from '../support/communityFlows';
import {expect, test} from '../support/fixtures';
import {pressButton} from '../support/placeActions';
import {createUniqueEmail} from '../support/serverClient';

test.beforeEach(async ({page, phone}) => {
  await phone.openApp();
  await openMyContributions(page);
  await pressButton(page, 'Sign in');
});

test('email step', async ({page, phone}) => {
  await captureScene(page, 'sign-in-email');

  await phone.setSwitches({isOffline: true});
  await captureScene(page, 'sign-in-offline');
});

test('code step', async ({page, server}) => {
  const email = createUniqueEmail();
  await requestCode(page, email);
  await page.keyboard.type('4072');
  await captureScene(page, 'sign-in-code');

  const code = await server.readSignInCode(email);
  await page.keyboard.type(code.endsWith('00') ? '11' : '00');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScene(page, 'sign-in-wrong-code');
});

test('second code request within a minute', async ({page, server}) => {
  const email = createUniqueEmail();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await server.callApi('POST', '/auth/request', {data: {email}});
  await pressButton(page, 'Send code');
  await expect(page.getByText('A code was just requested')).toBeVisible();
  await captureScene(page, 'sign-in-limited');
});
