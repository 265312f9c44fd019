import {z} from 'zod';

import {addressPartSchema, MAX_PLACE_NAME_LENGTH} from './savedPlace';
import {createTextSchema} from './text';

/** Another door at a saved address. Without a name or a unit, it would look like the first. */
export const newDoorSchema = z
  .object({
    customName: createTextSchema(MAX_PLACE_NAME_LENGTH),
    unitNumber: addressPartSchema,
  })
  .refine(
    ({customName, unitNumber}) => customName !== '' || unitNumber !== '',
    {
      path: ['unitNumber'],
      error: 'Enter a unit, a name or both.',
    },
  );
