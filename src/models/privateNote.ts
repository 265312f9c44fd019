import {z} from 'zod';

import {placeIdSchema} from './savedPlace';
import {createTextSchema} from './text';
import {timestampSchema} from './timestamps';

export const MAX_NOTE_LENGTH = 2000;

export const noteTextSchema = createTextSchema(MAX_NOTE_LENGTH);

/**
 * A cleared note remains as a record with empty text, so that merging an older
 * backup does not bring it back.
 */
export const privateNoteSchema = z.object({
  placeId: placeIdSchema,
  text: noteTextSchema,
  updatedAt: timestampSchema,
});

export type PrivateNote = z.infer<typeof privateNoteSchema>;
