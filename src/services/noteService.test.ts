import {findPrivateNote} from '@/database/privateNoteRepository';
import {countActivePlaces} from '@/database/savedPlaceRepository';
import {getSettings} from '@/database/settingsRepository';

import {
  discardNoteDraft,
  findPlaceDraft,
  saveNote,
  saveNoteDraft,
} from './noteService';
import {getPlaceDetails, savePlace} from './placeService';
import {buildPlaceAddress} from '../../dev/testing/builders';
import {createTestContext} from '../../dev/testing/createTestContext';

const address = buildPlaceAddress();
const reopenedAddress = {...address, id: 'reopened'};
const placeWithNote = {...address, note: 'Ring twice'};

describe('saveNote', () => {
  it('saves an unsaved place with its note', async () => {
    const {context} = await createTestContext();

    await saveNote(context, {address, text: 'Ring twice'});

    expect(await getPlaceDetails(context, address.id)).toMatchObject({
      place: {customName: '100 E Main St'},
      note: {text: 'Ring twice'},
    });
  });

  it('keeps the draft and saves no place when the write fails', async () => {
    const {context, fakes} = await createTestContext();
    await saveNoteDraft(context, {address, text: 'Ring'});
    fakes.sql.failingStatementPattern = /INSERT INTO privateNotes/;

    await expect(saveNote(context, {address, text: 'Ring'})).rejects.toThrow();

    expect(await countActivePlaces(context.database)).toBe(0);
    expect(await findPlaceDraft(context.database, address)).not.toBeNull();
  });

  it('refuses 2,001 characters', async () => {
    const {context} = await createTestContext();

    await expect(
      saveNote(context, {address, text: 'a'.repeat(2001)}),
    ).rejects.toThrow('2,000 characters');
  });

  it('stores a cleared note as an empty record', async () => {
    const {context} = await createTestContext({places: [placeWithNote]});

    await saveNote(context, {address, text: ''});

    expect(await findPrivateNote(context.database, address.id)).toMatchObject({
      text: '',
    });
  });

  it('keeps updatedAt when the text is unchanged', async () => {
    const {context} = await createTestContext({places: [placeWithNote]});
    const storedNote = await findPrivateNote(context.database, address.id);

    await saveNote(context, {address, text: 'Ring twice'});

    expect(await findPrivateNote(context.database, address.id)).toEqual(
      storedNote,
    );
  });

  it('leaves no draft, also of the time before the place was saved', async () => {
    const {context} = await createTestContext();
    await saveNoteDraft(context, {address, text: 'Ri'});
    await savePlace(context, {address});
    await saveNoteDraft(context, {address, text: 'Ring'});

    await saveNote(context, {address, text: 'Ring'});

    expect(await context.database.execute('SELECT * FROM noteDrafts')).toEqual(
      [],
    );
  });
});

describe('a draft', () => {
  it('neither saves the place nor counts as an edit', async () => {
    const {context} = await createTestContext();

    await saveNoteDraft(context, {address, text: 'Ring'});

    expect(await countActivePlaces(context.database)).toBe(0);
    expect((await getSettings(context.database)).dataRevision).toBe(0);
  });

  it.each([
    ['Apt 4', 'Ring'],
    ['#4', 'Ring'],
    ['Apt 5', undefined],
    [null, undefined],
  ])(
    'for Apt 4, reopened with unit %s, is %s',
    async (unitNumber, expectedText) => {
      const {context} = await createTestContext();
      await saveNoteDraft(context, {
        address: {...address, unitNumber: 'Apt 4'},
        text: 'Ring',
      });

      const draft = await findPlaceDraft(context.database, {
        ...reopenedAddress,
        unitNumber,
      });

      expect(draft?.text).toBe(expectedText);
    },
  );

  it('remains when the place is saved by other means', async () => {
    const {context} = await createTestContext();
    await saveNoteDraft(context, {address, text: 'Ring'});

    await savePlace(context, {address: reopenedAddress});

    expect(
      await findPlaceDraft(context.database, reopenedAddress),
    ).toMatchObject({text: 'Ring'});
  });

  it('belongs to the first door that is saved at its address', async () => {
    const {context} = await createTestContext();
    await saveNoteDraft(context, {address, text: 'Ring'});
    await savePlace(context, {address});

    await savePlace(context, {address: reopenedAddress});

    expect(await findPlaceDraft(context.database, reopenedAddress)).toBeNull();
  });

  it('typed before the place was saved is erased with the place', async () => {
    const {context} = await createTestContext();
    await saveNoteDraft(context, {address, text: 'Ring'});
    await savePlace(context, {address});

    await context.database.execute('DELETE FROM savedPlaces');

    expect(await findPlaceDraft(context.database, reopenedAddress)).toBeNull();
  });

  it('for a new door does not replace the note of a saved door', async () => {
    const {context} = await createTestContext({places: [placeWithNote]});

    await saveNoteDraft(context, {address: reopenedAddress, text: 'Knock'});

    expect(await findPlaceDraft(context.database, address)).toBeNull();
  });

  it('of a saved door is not offered for another door', async () => {
    const {context} = await createTestContext({places: [address]});

    await saveNoteDraft(context, {address, text: 'Knock'});

    expect(await findPlaceDraft(context.database, reopenedAddress)).toBeNull();
  });

  it('is deleted by discardNoteDraft', async () => {
    const {context} = await createTestContext();
    await saveNoteDraft(context, {address, text: 'Ring'});

    await discardNoteDraft(context, address);

    expect(await findPlaceDraft(context.database, address)).toBeNull();
  });
});
