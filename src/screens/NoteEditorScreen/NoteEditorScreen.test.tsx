import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {findNoteDraft} from '@/database/noteDraftRepository';
import {findPrivateNote} from '@/database/privateNoteRepository';

import {pressButton} from '../../../dev/testing/backup/settingsNavigation';
import {emitAppState} from '../../../dev/testing/emitAppState';
import {renderApp} from '../../../dev/testing/renderApp';

const place = {
  id: 'place',
  note: 'Ring twice',
  lastVisitedAt: '2026-02-01T00:00:00.000Z',
};

function getNoteField() {
  return screen.getByLabelText('Private note');
}

async function openEditor() {
  await pressButton(/Riverside/);
  await pressButton('Edit note');
  await waitFor(getNoteField);
}

async function renderEditor() {
  const app = await renderApp({
    settings: {selectedState: 'OH'},
    places: [place],
    isOnline: false,
  });
  await openEditor();
  return app;
}

function waitUntilClosed() {
  return waitFor(() =>
    expect(screen.queryByLabelText('Private note')).not.toBeOnTheScreen(),
  );
}

it('saves 2,000 emoji and leaves no draft', async () => {
  const {context} = await renderEditor();
  const text = '🚪'.repeat(2000);
  fireEvent.changeText(getNoteField(), '🚪');
  fireEvent.changeText(getNoteField(), text);

  await pressButton('Save note');

  await waitUntilClosed();
  expect(await findPrivateNote(context.database, place.id)).toMatchObject({
    text,
  });
  expect(await findNoteDraft(context.database, place.id)).toBeNull();
});

it('keeps a paste that is too long, and refuses to save it', async () => {
  const {context} = await renderEditor();
  fireEvent.changeText(getNoteField(), 'a'.repeat(2001));

  await pressButton('Save note');

  expect(await screen.findByText(/too long to save/)).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(await findPrivateNote(context.database, place.id)).toMatchObject({
    text: place.note,
  });
});

it('does not count the trailing space that saving removes', async () => {
  await renderEditor();

  fireEvent.changeText(getNoteField(), `${'a'.repeat(2000)} `);

  expect(await screen.findByText('2,000 / 2,000')).toBeOnTheScreen();
});

it('warns only while the text looks sensitive', async () => {
  await renderEditor();

  fireEvent.changeText(getNoteField(), 'ALARM panel');
  expect(await screen.findByText(/looks like a code/)).toBeOnTheScreen();

  fireEvent.changeText(getNoteField(), 'panel');
  expect(screen.queryByText(/looks like a code/)).not.toBeOnTheScreen();
});

it('keeps the text when saving fails', async () => {
  const {fakes} = await renderEditor();
  fakes.sql.failingStatementPattern = /INSERT INTO privateNotes/;
  fireEvent.changeText(getNoteField(), 'Knock');

  await pressButton('Save note');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Knock');
});

it('warns about a code that is typed after a failed save', async () => {
  const {fakes} = await renderEditor();
  fakes.sql.failingStatementPattern = /INSERT INTO privateNotes/;
  fireEvent.changeText(getNoteField(), 'Knock');
  await pressButton('Save note');
  await screen.findByText(/^Could not save/);

  fireEvent.changeText(getNoteField(), 'ALARM panel');

  expect(await screen.findByText(/looks like a code/)).toBeOnTheScreen();
});

it('shows a failed draft write', async () => {
  const {fakes} = await renderEditor();
  fakes.sql.failingStatementPattern = /INSERT INTO noteDrafts/;

  fireEvent.changeText(getNoteField(), 'Knock');

  expect(await screen.findByText(/^Could not keep a draft/)).toBeOnTheScreen();
});

it('shows a failed draft deletion', async () => {
  const {fakes} = await renderEditor();
  fireEvent.changeText(getNoteField(), 'Knock');
  await pressButton('Close');
  fakes.sql.failingStatementPattern = /DELETE FROM noteDrafts/;

  await pressButton('Discard');

  expect(await screen.findByText(/^Could not discard/)).toBeOnTheScreen();
});

it('offers to remove the note once its text is cleared', async () => {
  await renderEditor();
  fireEvent.changeText(getNoteField(), ' ');

  await pressButton('Remove note');

  expect(await screen.findByText('Add a private note')).toBeOnTheScreen();
});

it('recovers the last keystroke after the app is killed in the background', async () => {
  const {restartApp} = await renderEditor();
  fireEvent.changeText(getNoteField(), 'Knoc');
  fireEvent.changeText(getNoteField(), 'Knock');
  await emitAppState('background');

  await restartApp();
  await openEditor();

  expect(getNoteField()).toHaveDisplayValue('Knock');
  expect(screen.getByText(/^Draft recovered/)).toBeOnTheScreen();
});

it('asks before discarding changes, and then deletes the draft', async () => {
  const {context} = await renderEditor();
  fireEvent.changeText(getNoteField(), 'Knock');

  await pressButton('Close');
  await pressButton('Discard');

  await waitUntilClosed();
  await waitFor(async () =>
    expect(await findNoteDraft(context.database, place.id)).toBeNull(),
  );
});

it('closes without a question or a draft after an edit is undone', async () => {
  const {context} = await renderEditor();
  fireEvent.changeText(getNoteField(), 'Knock');
  fireEvent.changeText(getNoteField(), place.note);

  await pressButton('Close');

  await waitUntilClosed();
  await waitFor(async () =>
    expect(await findNoteDraft(context.database, place.id)).toBeNull(),
  );
});
