import {z} from 'zod';

import {addressPartSchema, optionalPlaceNameSchema} from './savedPlace';

/** Another door at a saved address. Without a name or a unit, it would look like the first. */
export const newDoorSchema = z
  .object({
    customName: optionalPlaceNameSchema,
    unitNumber: addressPartSchema,
  })
  .refine(
    ({customName, unitNumber}) => customName !== '' || unitNumber !== '',
    {
      path: ['unitNumber'],
      error: 'Enter a unit, a name or both.',
    },
  );
