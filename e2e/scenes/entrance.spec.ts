import {captureScene} from '../support/captureScene';
import {expect, test} from '../support/fixtures';
import {openPlace, pressButton} from '../support/placeActions';

test.beforeEach(async ({page, phone}) => {
  await phone.openApp({
    settings: {selectedState: 'OH'},
    places: [{entrance: {}}],
  });
  await openPlace(page);
  await pressButton(page, 'Move my entrance');
});

test('editor with a map', async ({page, phone}) => {
  await captureScene(page, 'entrance-editor');

  await pressButton(page, 'I’m at the door');
  await captureScene(page, 'entrance-location-found');

  for (const locationMode of ['imprecise', 'denied', 'unavailable'] as const) {
    await phone.setSwitches({locationMode});
    await pressButton(page, 'I’m at the door');
    await captureScene(page, `entrance-location-${locationMode}`);
  }
});

test('editor with the diagram', async ({page}) => {
  await pressButton(page, 'Show diagram');
  await captureScene(page, 'entrance-diagram');

  await pressButton(page, 'I’m at the door');
  await captureScene(page, 'entrance-diagram-location-found');
});

test('satellite view and a label that is too long', async ({page}) => {
  await pressButton(page, 'Show satellite view');
  await captureScene(page, 'entrance-satellite');

  await page
    .getByRole('textbox', {name: 'Entrance label'})
    .fill('Second loading dock behind the parking garage, by the north ramp');
  await captureScene(page, 'entrance-label-error');
});

test('confirmations', async ({page, phone}) => {
  await pressButton(page, 'Remove my entrance');
  await captureScene(page, 'entrance-remove');

  await pressButton(page, 'Keep');
  await phone.dragMap({x: 0, y: 1400});
  await pressButton(page, 'Save my entrance');
  await captureScene(page, 'entrance-far');

  await pressButton(page, 'Move pin');
  await pressButton(page, 'Close');
  await captureScene(page, 'entrance-discard');
});

test('failed save', async ({page, phone}) => {
  await phone.setSwitches({databaseMode: 'writes-fail'});
  await pressButton(page, 'Save my entrance');
  await expect(page.getByRole('alert')).toBeVisible();

  await captureScene(page, 'entrance-save-failed');
});
