import {z} from 'zod';

import {latitudeSchema, longitudeSchema, type Coordinates} from './coordinates';
import {placeIdSchema} from './savedPlace';
import {createTextSchema} from './text';
import {timestampSchema} from './timestamps';

export const MAX_PIN_LABEL_LENGTH = 60;

export const pinLabelSchema = createTextSchema(MAX_PIN_LABEL_LENGTH);

/**
 * A removed entrance remains as a record with null coordinates, so that
 * merging an older backup does not bring it back.
 */
export const personalEntranceSchema = z
  .object({
    placeId: placeIdSchema,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    label: pinLabelSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .refine(
    ({lat, lon}) => (lat === null) === (lon === null),
    'lat and lon must both be numbers or both be null',
  );

export type PersonalEntrance = z.infer<typeof personalEntranceSchema>;
export type PinnedEntrance = PersonalEntrance & Coordinates;

export function isPinnedEntrance(
  entrance: PersonalEntrance | null,
): entrance is PinnedEntrance {
  return entrance !== null && entrance.lat !== null;
}
