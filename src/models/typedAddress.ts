import {z} from 'zod';

import {addressPartSchema, optionalPlaceNameSchema} from './savedPlace';
import {getStateName, STATE_CODES} from './usStates';

const STATE_NAMES = STATE_CODES.map(getStateName).join('|');
const STREET_TYPES =
  'alley|ave|avenue|blvd|boulevard|cir|circle|court|ct|dr|drive|lane|ln|loop|parkway|pike|pkwy|pl|place|plaza|rd|road|sq|square|st|street|ter|terrace|trail|trl|way';

const TRAILING_COUNTRY =
  /[\s,]+(?:u\.?s\.?a?\.?|united states(?: of america)?)$/i;
const TRAILING_POSTCODE = /[\s,]+(\d{5})(?:-?\d{4})?$/;
// A state name with nothing before it is kept, because it can be a city: Delaware, Ohio.
const STATE_AFTER_CITY = new RegExp(
  `(?:^|[\\s,]+)(?:${STATE_CODES.join('|')})\\.?$|[\\s,]+(?:${STATE_NAMES})$`,
  'i',
);
const UNIT =
  /(?:\b(?:apartment|apt|bldg|building|floor|lot|room|rm|ste|suite|unit)\b[\s.#]*|#\s*)(?:[a-z]?-?\d[\w-]*|[a-z]\b)/i;
const DIRECTION = '(?:[ns][ew]?|[ew])\\b\\.?';
const STREET_TYPE = `(?:${STREET_TYPES})\\b\\.?`;
// A second "St" starts the city, as in "100 Main St St Louis".
const STREET_ENDING = `${STREET_TYPE}(?: (?!st\\b)${STREET_TYPE})?(?: \\d+\\b)?(?: ${DIRECTION})?`;
const STREET_THEN_CITY = new RegExp(
  `^(\\S+ (?:${DIRECTION} )?.+? ${STREET_ENDING})(.*)$`,
  'i',
);
// Text before a house number and a street: "Acme Supply, 9 Depot Rd".
const LEADING_NAME = new RegExp(
  `^\\D+?(?:, (?=\\d\\S* [a-z])| (?=\\d[^,]* [^,]+ ${STREET_TYPE}))`,
  'i',
);

/** The "Add it myself" form. Its error messages are shown to the user. */
export const typedAddressSchema = z.object({
  addressLine: addressPartSchema.min(1, 'Enter the street address.'),
  unitNumber: addressPartSchema,
  city: addressPartSchema,
  postcode: z
    .string()
    .trim()
    .regex(/^(\d{5}(-?\d{4})?)?$/, 'Enter 5 digits, or leave it empty.'),
  customName: optionalPlaceNameSchema,
});

export type TypedAddress = z.infer<typeof typedAddressSchema>;

function trimSeparators(text: string): string {
  return text.replace(/^[\s,]+|[\s,]+$/g, '');
}

function splitStreetFromCity(text: string): string[] {
  return text.includes(',')
    ? text.split(',')
    : (STREET_THEN_CITY.exec(text)?.slice(1) ?? [text]);
}

export function removeLeadingName(query: string): string {
  return query.replace(LEADING_NAME, '');
}

export function removeUnit(query: string): string {
  return query.replace(UNIT, ',');
}

export function removeCountryAndPostcode(query: string): string {
  return query.replace(TRAILING_COUNTRY, '').replace(TRAILING_POSTCODE, '');
}

/**
 * Splits a normalized query into the fields of the "Add it myself" form, without
 * its state. It works offline, and the user reviews the result.
 */
export function parseTypedAddress(query: string): TypedAddress {
  const queryWithoutUnit = trimSeparators(removeUnit(query)).replace(
    TRAILING_COUNTRY,
    '',
  );
  const [street = '', ...cityParts] = splitStreetFromCity(
    removeLeadingName(queryWithoutUnit).replace(TRAILING_POSTCODE, ''),
  );
  return {
    addressLine: trimSeparators(street),
    unitNumber: UNIT.exec(query)?.[0] ?? '',
    city: trimSeparators(cityParts.join(',')).replace(STATE_AFTER_CITY, ''),
    postcode: TRAILING_POSTCODE.exec(queryWithoutUnit)?.[1] ?? '',
    customName: trimSeparators(LEADING_NAME.exec(queryWithoutUnit)?.[0] ?? ''),
  };
}
