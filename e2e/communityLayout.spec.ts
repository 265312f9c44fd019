import {
  openCommunityLayer,
  openMyContributions,
  requestCode,
} from './support/communityFlows';
import {SMALL_DISPLAY} from './support/displays';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/placeActions';
import {createUniqueEmail} from './support/serverClient';
import {buildPlaceAddress} from '../dev/testing/builders';
import {buildRecentPlaceSeed} from '../dev/testing/communityBuilders';

const KEYBOARD_HEIGHT_DP = 253;

test.use({viewport: SMALL_DISPLAY.viewport});

test('a small phone shows both of a pin’s actions without scrolling', async ({
  page,
  phone,
}) => {
  await phone.openApp(
    buildRecentPlaceSeed({
      ...buildPlaceAddress('Columbus Main Library'),
      entrance: {},
    }),
  );

  await openCommunityLayer(page);

  await expect(page.getByText('Suggest correction')).toBeInViewport({ratio: 1});
});

test('a small phone shows the whole warning about a sensitive label', async ({
  page,
  phone,
  server,
}) => {
  await phone.openApp({
    ...buildRecentPlaceSeed(),
    account: await server.createAccount(),
  });
  await openCommunityLayer(page);
  await pressButton(page, 'Share new entrance');
  // The error about the unmoved pin takes more of the height.
  await pressButton(page, 'Share entrance');

  await page.getByRole('textbox', {name: 'Public label'}).fill('Code 4821');

  await expect(page.getByText('This label is public')).toBeInViewport({
    ratio: 1,
  });
});

test('a small phone shows a code error above the keyboard', async ({
  page,
  phone,
}) => {
  const {width, height} = SMALL_DISPLAY.viewport;
  await phone.openApp();
  await openMyContributions(page);
  await pressButton(page, 'Sign in');
  await requestCode(page, createUniqueEmail());
  await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT_DP});
  await phone.setSwitches({isOffline: true});

  await page.keyboard.type('407215');

  await expect(page.getByText('Signing in needs a connection')).toBeInViewport({
    ratio: 1,
  });
});
