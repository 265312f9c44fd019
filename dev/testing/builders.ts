import {round} from 'es-toolkit';
import {nanoid} from 'nanoid';

import type {PersonalEntrance} from '@/models/personalEntrance';
import type {PrivateNote} from '@/models/privateNote';
import type {PlaceAddress, SavedPlace} from '@/models/savedPlace';

import {
  formatAddressLine,
  formatProviderRef,
  getSampleAddress,
} from '../sampleAddresses';

const DEFAULT_TIMESTAMP = '2026-01-05T14:00:00.000Z';

/** `sampleAddressName` is a `name` in dev/fake-geocoder/addresses.json. */
export function buildPlaceAddress(
  sampleAddressName = 'Columbus Commons Offices',
): PlaceAddress {
  const address = getSampleAddress(sampleAddressName);
  return {
    id: nanoid(),
    addressLine: formatAddressLine(address),
    unitNumber: null,
    city: address.city,
    stateCode: address.stateCode as PlaceAddress['stateCode'],
    postcode: address.postcode,
    addressLat: address.lat,
    addressLon: address.lon,
    providerRef: formatProviderRef(address),
  };
}

export function buildSavedPlace(
  overrides: Partial<SavedPlace> = {},
): SavedPlace {
  return {
    ...buildPlaceAddress(),
    customName: 'Riverside Medical Supply',
    favorite: false,
    lastVisitedAt: null,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    deletedAt: null,
    ...overrides,
  };
}

/** By default, about 110 ft northeast of the address of `place`. */
export function buildPersonalEntrance(
  place: PlaceAddress,
  overrides: Partial<PersonalEntrance> = {},
): PersonalEntrance {
  return {
    placeId: place.id,
    lat: round(place.addressLat + 0.00022, 5),
    lon: round(place.addressLon + 0.00027, 5),
    label: 'Loading dock',
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildPrivateNote(
  place: PlaceAddress,
  overrides: Partial<PrivateNote> = {},
): PrivateNote {
  return {
    placeId: place.id,
    text: 'Ring bell twice.',
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
