import {fireEvent, screen} from '@testing-library/react-native';

import {findPrivateNote} from '@/database/privateNoteRepository';
import {
  countActivePlaces,
  findSavedPlace,
} from '@/database/savedPlaceRepository';

import {ADDRESS, openSavedPlace} from './openSavedPlace';

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('Rename', () => {
  it.each([
    ['  Dock 4 ', 'Dock 4'],
    ['x'.repeat(80), 'x'.repeat(80)],
  ])('stores %j as %j', async (typedName, name) => {
    const {pressButton} = await openSavedPlace();

    await pressButton('Rename');
    await fillField('Name', typedName);
    await pressButton('Save name');

    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('refuses %j', async (typedName, message) => {
    const {pressButton} = await openSavedPlace();

    await pressButton('Rename');
    await fillField('Name', typedName);
    await pressButton('Save name');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    const {pressButton} = await openSavedPlace();
    await pressButton('Rename');
    await fillField('Name', 'Dock 4');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Dock 4')).toBeOnTheScreen();
  });
});

it('marks a place as a favorite', async () => {
  const {context, pressButton} = await openSavedPlace();

  await pressButton('Add to favorites');
  await screen.findByRole('button', {name: 'Remove from favorites'});

  expect(await findSavedPlace(context.database, ADDRESS.id)).toMatchObject({
    favorite: true,
  });
});

it('leaves an unsaved place in Recently deleted when its address is saved again', async () => {
  const {context, pressButton} = await openSavedPlace({note: 'Ring twice'});

  await pressButton('Unsave place');
  await pressButton('Unsave');
  await pressButton('Save place');
  await screen.findByRole('button', {name: 'Unsave place'});

  expect(screen.queryByText('Ring twice')).toBeNull();
  expect(await findSavedPlace(context.database, ADDRESS.id)).toMatchObject({
    deletedAt: expect.any(String),
  });
  expect(await findPrivateNote(context.database, ADDRESS.id)).toMatchObject({
    text: 'Ring twice',
  });
});

describe('Add another door here', () => {
  async function openDoorForm() {
    const app = await openSavedPlace({entrance: {}, note: 'Ring twice'});
    await app.pressButton('More actions');
    await app.pressButton('Add another door here');
    return app;
  }

  it('opens a new place without the entrance and note of the first', async () => {
    const {pressButton} = await openDoorForm();

    await fillField('Unit or building', 'Suite 210');
    await pressButton('Add door');

    expect(
      await screen.findByRole('heading', {name: '100 E Main St, Suite 210'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('No entrance pinned yet')).toBeOnTheScreen();
    expect(screen.getByText('Add a private note')).toBeOnTheScreen();
  });

  it('creates one place for a double tap', async () => {
    const {context} = await openDoorForm();
    await fillField('Name', 'Pharmacy');
    const addButton = screen.getByRole('button', {name: 'Add door'});

    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await screen.findByRole('heading', {name: 'Pharmacy'});

    expect(await countActivePlaces(context.database)).toBe(2);
  });

  it('requires a unit or a name', async () => {
    const {pressButton} = await openDoorForm();

    await pressButton('Add door');

    expect(
      await screen.findByText('Enter a unit, a name or both.'),
    ).toBeOnTheScreen();
  });
});

describe('other doors', () => {
  it('opens another door of the address', async () => {
    const {pressButton} = await openSavedPlace(
      {},
      {places: [{customName: 'Pharmacy'}]},
    );

    await pressButton(/Pharmacy/);

    expect(
      await screen.findByRole('heading', {name: 'Pharmacy'}),
    ).toBeOnTheScreen();
  });

  it('matches user-added places by their marker', async () => {
    await openSavedPlace(
      {providerRef: null},
      {
        places: [
          {providerRef: null, customName: 'Pharmacy'},
          {providerRef: null, customName: 'Depot', addressLat: 41},
        ],
      },
    );

    expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
    expect(screen.queryByText('Depot')).toBeNull();
  });
});
