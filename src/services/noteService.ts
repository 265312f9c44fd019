import {
  deleteNoteDraft,
  findNoteDraft,
  upsertNoteDraft,
} from '@/database/noteDraftRepository';
import {
  findPrivateNote,
  upsertPrivateNotes,
} from '@/database/privateNoteRepository';
import {findSavedPlace} from '@/database/savedPlaceRepository';
import {createAddressDraftKey, type NoteDraft} from '@/models/noteDraft';
import type {PlaceAddress} from '@/models/savedPlace';
import {sanitizeText} from '@/models/text';
import {getCurrentTimestamp, getNextUpdatedAt} from '@/models/timestamps';
import type {SqlExecutor} from '@/platform/sql';

import {hasChangedFields, runPlaceEdit} from './placeEdit';
import {ensurePlaceSaved} from './placeService';
import type {ServiceContext} from './serviceContext';

interface NoteInput {
  address: PlaceAddress;
  text: string;
}

/**
 * The place's own draft, or the draft typed for its address while it was unsaved.
 * A restored or imported place is offered the latter too, unless it has a note.
 */
export async function findPlaceDraft(
  executor: SqlExecutor,
  address: PlaceAddress,
): Promise<NoteDraft | null> {
  const [ownDraft, addressDraft, note] = await Promise.all([
    findNoteDraft(executor, address.id),
    findNoteDraft(executor, createAddressDraftKey(address)),
    findPrivateNote(executor, address.id),
  ]);
  return ownDraft ?? (note?.text ? null : addressDraft);
}

async function deletePlaceDraft(
  transaction: SqlExecutor,
  address: PlaceAddress,
): Promise<void> {
  const draft = await findPlaceDraft(transaction, address);
  if (draft) {
    await deleteNoteDraft(transaction, draft.draftKey);
  }
}

/** Does not notify: no screen that shows a draft is visible while the user types. */
export async function saveNoteDraft(
  {database}: ServiceContext,
  {address, text}: NoteInput,
): Promise<void> {
  await database.runTransaction(async transaction => {
    await deletePlaceDraft(transaction, address);
    const place = await findSavedPlace(transaction, address.id);
    await upsertNoteDraft(transaction, {
      draftKey: place?.id ?? createAddressDraftKey(address),
      placeId: place?.id ?? null,
      text: sanitizeText(text),
      updatedAt: getCurrentTimestamp(),
    });
  });
}

export async function discardNoteDraft(
  context: ServiceContext,
  address: PlaceAddress,
): Promise<void> {
  await context.database.runTransaction(transaction =>
    deletePlaceDraft(transaction, address),
  );
  await context.notifyChange('places');
}

/** Stores the note, saves its place and deletes its draft, in one transaction. */
export async function saveNote(
  context: ServiceContext,
  {address, text}: NoteInput,
): Promise<void> {
  await runPlaceEdit(context, async transaction => {
    await deletePlaceDraft(transaction, address);
    const {id: placeId} = await ensurePlaceSaved(transaction, address);
    const storedNote = await findPrivateNote(transaction, placeId);
    if (hasChangedFields(storedNote ?? {text: ''}, {text})) {
      const updatedAt = getNextUpdatedAt(storedNote?.updatedAt);
      await upsertPrivateNotes(transaction, [{placeId, text, updatedAt}]);
    }
  });
}
