import {expect, test} from './support/fixtures';
import {openSearchResult, pressButton} from './support/placeActions';
import {getNoteField, getSavedRow, openSavedTab} from './support/savedFlows';

test.beforeEach(async ({page, phone}) => {
  await phone.openApp({settings: {selectedState: 'OH'}});
  await openSearchResult(page);
  await pressButton(page, 'Add a private note');
});

test('acceptance check 12: a door code shows the warning and can still be saved', async ({
  page,
  phone,
}) => {
  await getNoteField(page).pressSequentially('door code 4821');
  await expect(
    page.getByText('This looks like a code or password'),
  ).toBeVisible();

  await pressButton(page, 'Save note');

  await expect(page.getByText('Note saved')).toBeVisible();
  await phone.restartApp();
  await openSavedTab(page);
  await expect(getSavedRow(page)).toContainText('door code 4821');
});

test('a draft on an unsaved result survives a restart and saving the place', async ({
  page,
  phone,
}) => {
  await getNoteField(page).pressSequentially('Use gate B');
  await expect
    .poll(() => phone.executeSql('SELECT text FROM noteDrafts'))
    .toEqual([{text: 'Use gate B'}]);

  await phone.restartApp();
  await openSearchResult(page);
  await pressButton(page, 'Save place');
  await pressButton(page, /Unsaved draft/);

  await expect(getNoteField(page)).toHaveValue('Use gate B');
  await expect(page.getByText('Draft recovered')).toBeVisible();
});

test('the text, the warning and Save fit above the keyboard of a small phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 295});

  await getNoteField(page).fill('door code 4821');

  await expect(getNoteField(page)).toBeInViewport({ratio: 1});
  expect((await getNoteField(page).boundingBox())!.height).toBeGreaterThan(55);
  await expect(page.getByText('This looks like a code')).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('button', {name: 'Save note'})).toBeInViewport({
    ratio: 1,
  });
});
