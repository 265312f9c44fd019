import {SMALL_DISPLAY} from './support/displays';
import {expect, test} from './support/fixtures';
import {openPlace, pressButton} from './support/placeActions';

test.use({viewport: SMALL_DISPLAY.viewport});

test.beforeEach(async ({page, phone}) => {
  await phone.openApp({
    settings: {selectedState: 'OH'},
    places: [{entrance: {}, note: 'Ring bell twice.'}],
  });
  await openPlace(page);
});

test('Place Detail shows the note without scrolling', async ({page}) => {
  await expect(
    page.getByText('Ring bell twice.', {exact: true}),
  ).toBeInViewport({ratio: 1});
});

for (const locationMode of ['denied', 'unavailable', 'imprecise']) {
  test(`the message for a location that is ${locationMode} ends above the pin`, async ({
    page,
    phone,
  }) => {
    await phone.setSwitches({locationMode});
    await pressButton(page, 'Move my entrance');

    await pressButton(page, 'I’m at the door');

    const bannerBox = await page.getByRole('status').boundingBox();
    const pinBox = await page.getByTestId('center-pin').boundingBox();
    expect(bannerBox.y + bannerBox.height).toBeLessThanOrEqual(pinBox.y);
  });
}

test('a failed save leaves Save my entrance above the keyboard', async ({
  page,
  phone,
}) => {
  await pressButton(page, 'Move my entrance');
  await page.setViewportSize({width: 320, height: 295});
  await phone.setSwitches({databaseMode: 'writes-fail'});

  await pressButton(page, 'Save my entrance');

  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(
    page.getByRole('button', {name: 'Save my entrance'}),
  ).toBeInViewport({ratio: 1});
});
