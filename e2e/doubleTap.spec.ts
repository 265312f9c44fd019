import {openSettingsRow} from './support/backupFlows';
import {expect, test} from './support/fixtures';
import {openPlace, pressButton} from './support/placeActions';

const TAP_INTERVAL_MS = 250;

/** Taps one position twice. The paused clock keeps the interval exact on a slow machine. */
async function doubleTapButton(page, name) {
  const button = page.getByRole('button', {name, exact: true}).last();
  await button.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.down();
  await page.mouse.up();
  // Short steps leave real time for the database between the page's timers.
  for (let elapsedMs = 0; elapsedMs < TAP_INTERVAL_MS; elapsedMs += 10) {
    await page.clock.runFor(10);
  }
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test.beforeEach(async ({page, phone}) => {
  await page.clock.install();
  await phone.openApp({
    settings: {selectedState: 'OH'},
    places: [{entrance: {}}],
  });
  await openPlace(page);
});

test('a double tap on Open in Maps does not choose a map app', async ({
  page,
  phone,
}) => {
  await doubleTapButton(page, /^Open in Maps/);

  await expect(page.getByText('Choose a map app')).toBeVisible();
  expect(phone.openedUrls).toEqual([]);
});

test('a double tap on Save does not confirm a far pin', async ({
  page,
  phone,
}) => {
  await pressButton(page, 'Move my entrance');
  await phone.dragMap({x: 0, y: 1400});

  await doubleTapButton(page, 'Save my entrance');

  await expect(page.getByText('Far from address')).toBeVisible();
});

test('a double tap in a closing sheet does not reach the screen', async ({
  page,
}) => {
  await pressButton(page, 'Rename');

  await doubleTapButton(page, 'Save name');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap in a closing editor does not reach Place Detail', async ({
  page,
}) => {
  await pressButton(page, 'Move my entrance');

  await doubleTapButton(page, 'Close');

  await expect(page.getByRole('tab', {name: 'Mine'})).toBeVisible();
});

test('a double tap on Save place does not ask to unsave it', async ({page}) => {
  await pressButton(page, 'Unsave place');
  await pressButton(page, 'Unsave');

  await doubleTapButton(page, 'Save place');

  await expect(page.getByRole('button', {name: 'Unsave place'})).toBeVisible();
});

test('a double tap on I saved it does not share the export', async ({page}) => {
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Export encrypted file');

  await doubleTapButton(page, 'I saved it');

  await expect(
    page.getByRole('heading', {name: 'Save the file'}),
  ).toBeVisible();
});
