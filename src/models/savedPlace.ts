import {z} from 'zod';

import {latitudeSchema, longitudeSchema, type Coordinates} from './coordinates';
import {createTextSchema} from './text';
import {timestampSchema} from './timestamps';
import {stateCodeSchema} from './usStates';

export const MAX_PLACE_NAME_LENGTH = 80;
export const DELETED_PLACE_RETENTION_DAYS = 30;
const MAX_ADDRESS_PART_LENGTH = 200;

export const placeIdSchema = z.string().regex(/^[\w-]{1,64}$/);
export const optionalPlaceNameSchema = createTextSchema(MAX_PLACE_NAME_LENGTH);
export const placeNameSchema = optionalPlaceNameSchema.min(1, 'Enter a name.');
export const addressPartSchema = createTextSchema(MAX_ADDRESS_PART_LENGTH);

const placeAddressSchema = z.object({
  id: placeIdSchema,
  addressLine: addressPartSchema.min(1),
  /** With its designator, for example "Suite 4". */
  unitNumber: addressPartSchema.nullable(),
  city: addressPartSchema,
  stateCode: stateCodeSchema,
  postcode: addressPartSchema.nullable(),
  addressLat: latitudeSchema,
  addressLon: longitudeSchema,
  /** Null for a place that the user added. Several doors can share one value. */
  providerRef: addressPartSchema.nullable(),
});

export const savedPlaceSchema = placeAddressSchema.extend({
  customName: placeNameSchema,
  favorite: z.boolean(),
  lastVisitedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

/**
 * A place that may not be saved yet. Its `id` is assigned before the first
 * write, so a repeated save cannot create a second place.
 */
export type PlaceAddress = z.infer<typeof placeAddressSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** Drops the name, the note and other private fields, for navigation state. */
export function extractPlaceAddress(place: PlaceAddress): PlaceAddress {
  return placeAddressSchema.parse(place);
}

export function getAddressCoordinates(place: PlaceAddress): Coordinates {
  return {lat: place.addressLat, lon: place.addressLon};
}
