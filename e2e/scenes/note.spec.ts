import {captureScene} from '../support/captureScene';
import {expect, test} from '../support/fixtures';
import {openPlace, pressButton} from '../support/placeActions';
import {getNoteField, openSavedTab} from '../support/savedFlows';

test('note: typing', async ({page, phone}) => {
  await phone.openApp({places: [{}]});
  await openSavedTab(page);
  await openPlace(page);
  await pressButton(page, 'Add a private note');
  await expect(getNoteField(page)).toBeFocused();
  await captureScene(page, 'note-empty');

  await getNoteField(page).fill(
    'Use the alley off 3rd. Ring bell twice. '.repeat(52),
  );
  await expect(page.getByText('too long to save')).toBeVisible();
  await captureScene(page, 'note-too-long');

  await getNoteField(page).fill(
    'Use the alley off 3rd. Ring bell twice.\nDoor code 4821',
  );
  await expect(page.getByText('This looks like a code')).toBeVisible();
  await captureScene(page, 'note-warning');

  await expect
    .poll(() => phone.executeSql('SELECT text FROM noteDrafts'))
    .toEqual([{text: expect.stringContaining('4821')}]);
  await phone.restartApp();
  await openSavedTab(page);
  await openPlace(page);
  await captureScene(page, 'note-first-draft-hint');

  await pressButton(page, /^Finish your note/);
  await phone.setSwitches({databaseMode: 'writes-fail'});
  await getNoteField(page).fill('Use the alley off 3rd St.');
  await expect(page.getByText('Could not keep a draft')).toBeVisible();
  await captureScene(page, 'note-draft-error');

  await pressButton(page, 'Save note');
  await expect(page.getByText('Could not save')).toBeVisible();
  await captureScene(page, 'note-save-error');

  await pressButton(page, 'Close');
  await captureScene(page, 'note-discard');
});

test('note: recovered draft', async ({page, phone}) => {
  await phone.openApp({
    places: [{id: 'place', entrance: {}, note: 'Ring bell twice.'}],
    rowsByTable: {
      noteDrafts: [
        {
          draftKey: 'place',
          placeId: 'place',
          text: 'Ring bell twice. Receiving closes at',
          updatedAt: new Date().toISOString(),
        },
      ],
    },
  });
  await openSavedTab(page);
  await openPlace(page);
  await captureScene(page, 'note-draft-hint');

  await pressButton(page, 'Edit note');
  await expect(page.getByText('Draft recovered')).toBeVisible();
  await captureScene(page, 'note-draft');

  await getNoteField(page).clear();
  await captureScene(page, 'note-remove');
});
