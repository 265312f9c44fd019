import fc from 'fast-check';

import {flattenAggregates, type PlaceRecords} from '@/models/backupPayload';
import {personalEntranceSchema} from '@/models/personalEntrance';
import {privateNoteSchema} from '@/models/privateNote';
import {savedPlaceSchema} from '@/models/savedPlace';

import {buildSavedPlace} from '../builders';

/** Any code point, plus NUL and lone surrogates. */
const text = fc.string({
  unit: fc.oneof(
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    fc.constantFrom('\0', '\ud800', '\udc00', '\ufeff', '\r\n', '"', "'", '\\'),
  ),
  maxLength: 25,
});

// Few distinct values, so that two generated phones have ties and shared places.
const timestamp = fc
  .integer({min: 1, max: 4})
  .map(day => `2026-01-0${day}T00:00:00.000Z`);
const placeId = fc.constantFrom('a', 'b', 'c', 'd');

// Adding zero turns -0 into 0, as JSON does.
const degrees = fc
  .double({min: -90, max: 90, noNaN: true})
  .map(value => value + 0);

const entranceFields = fc.oneof(
  fc.record({
    lat: degrees,
    lon: degrees,
    label: fc.option(text),
    updatedAt: timestamp,
  }),
  timestamp.map(updatedAt => ({lat: null, lon: null, label: null, updatedAt})),
);

function createRecordsArbitrary(
  deletedAt: fc.Arbitrary<string | null>,
): fc.Arbitrary<PlaceRecords> {
  const aggregate = fc
    .record({
      place: fc.record({
        id: placeId,
        customName: text.map(suffix => `Name${suffix}`),
        unitNumber: fc.option(text),
        city: text,
        addressLat: degrees,
        addressLon: degrees,
        favorite: fc.boolean(),
        lastVisitedAt: fc.option(timestamp),
        updatedAt: timestamp,
        deletedAt,
      }),
      entrance: fc.option(entranceFields, {nil: undefined}),
      note: fc.option(fc.record({text, updatedAt: timestamp}), {
        nil: undefined,
      }),
    })
    .map(({place, entrance, note}) => ({
      place: savedPlaceSchema.parse(buildSavedPlace(place)),
      entrance:
        entrance &&
        personalEntranceSchema.parse({...entrance, placeId: place.id}),
      note: note && privateNoteSchema.parse({...note, placeId: place.id}),
    }));
  return fc
    .uniqueArray(aggregate, {selector: ({place}) => place.id, maxLength: 4})
    .map(flattenAggregates);
}

export const activeRecordsArbitrary = createRecordsArbitrary(fc.constant(null));
export const localRecordsArbitrary = createRecordsArbitrary(
  fc.option(timestamp, {freq: 2}),
);
