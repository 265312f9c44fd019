import {z} from 'zod';

import {addressPartSchema, optionalPlaceNameSchema} from './savedPlace';
import {getStateName, STATE_CODES} from './usStates';

const STATE_NAMES = STATE_CODES.map(getStateName).join('|');
const ROUTE_TYPES = 'cr|fm|highway|hwy|route|rte|sr|us';
const STREET_TYPES =
  'alley|ave|avenue|blvd|boulevard|cir|circle|court|ct|dr|drive|expy|freeway|fwy|lane|ln|loop|parkway|pike|pkwy|pl|place|plaza|rd|road|sq|square|st|street|ter|terrace|tpke|trail|trl|turnpike|way';

const PHONE_NUMBER = /(?:\+?\b1[ .-])?\(?\b\d{3}[) .-]+\d{3}[.-]\d{4}\b/g;
const ENTRY_CODE = /\b(?:access|alarm|door|entry|gate) code[ :#*]*\d+/gi;
const TRAILING_COUNTRY =
  /[\s,]+(?:u\.?s\.?a?\.?|united states(?: of america)?)$/i;
const TRAILING_POSTCODE = /[\s,]+(\d{5})(?:-?\d{4})?$/;
const STATE_CODE = `(?:${STATE_CODES.join('|')}|D\\.C)\\.?`;
const STATE_AFTER_COMMA = new RegExp(`, *${STATE_CODE}$`, 'i');
// A state name with nothing before it is kept, because it can be a city: Delaware, Ohio.
const STATE_AFTER_CITY = new RegExp(
  `(?:^|[\\s,]+)${STATE_CODE}$|[\\s,]+(?:${STATE_NAMES})$`,
  'i',
);
// The sign in "Walmart #2774" precedes the house number, and starts no unit.
const UNIT =
  /(?:\b(?:apartment|apt|bldg|building|floor|lot|room|rm|ste|suite|unit)\b[\s.#]*|(?<!^\D+)#\s*)(?:[a-z]?-?\d[\w-]*|[a-z]\b)|\b\d+(?:st|nd|rd|th) (?:floor|fl)\b/gi;
const DIRECTION = '(?:[ns][ew]?|[ew])\\b\\.?';
const STREET_TYPE = `(?:${STREET_TYPES}|${ROUTE_TYPES})\\b\\.?`;
// A second "St" starts the city, as in "100 Main St St Louis".
const SECOND_STREET_TYPE = `(?: (?!st\\b)${STREET_TYPE})?`;
const ROUTE = `(?:${ROUTE_TYPES})[ -]\\d\\w*${SECOND_STREET_TYPE}`;
const GRID_STREET = `\\d+(?= ${DIRECTION})`;
const NAMED_STREET = `[^,]+? ${STREET_TYPE}${SECOND_STREET_TYPE}(?: \\d+\\b)?`;
const STREET = `(?:${DIRECTION} )?(?:${ROUTE}|${GRID_STREET}|${NAMED_STREET})(?: ${DIRECTION})?`;
const NUMBER_AND_STREET = `\\d[^ ,]* ${STREET}`;
const STREET_THEN_CITY = new RegExp(`^(\\S+ ${STREET})(.*)$`, 'i');
const LEADING_NAME = new RegExp(
  [
    '^\\D+?, (?=\\d\\S* [a-z])', // Acme Supply, 9 Broadway
    `^\\D+? (?=${NUMBER_AND_STREET})`, // Acme Supply 9 Depot Rd
    `^(?!${NUMBER_AND_STREET})[^,]+, (?=${NUMBER_AND_STREET})`, // 7-Eleven, 9 Depot Rd
  ].join('|'),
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

/** Removes phone numbers, entry codes and the country. */
export function removeNonAddressText(query: string): string {
  return trimSeparators(
    query.replace(PHONE_NUMBER, ',').replace(ENTRY_CODE, ','),
  ).replace(TRAILING_COUNTRY, '');
}

export function removePostcode(query: string): string {
  return query.replace(TRAILING_POSTCODE, '');
}

/** False for "5th Ave" and "Main St 43215", whose digits belong to the street or the ZIP. */
export function hasHouseNumber(query: string): boolean {
  return /\d(?!\d|(?:st|nd|rd|th)\b)/i.test(removePostcode(removeUnit(query)));
}

/**
 * Splits a normalized query into the fields of the "Add it myself" form, without
 * its state. It works offline, and the user reviews the result.
 */
export function parseTypedAddress(query: string): TypedAddress {
  const addressText = removeNonAddressText(query);
  const queryWithoutUnit = trimSeparators(removeUnit(addressText));
  const [street = '', ...cityParts] = splitStreetFromCity(
    removePostcode(removeLeadingName(queryWithoutUnit)).replace(
      STATE_AFTER_COMMA,
      '',
    ),
  );
  return {
    addressLine: trimSeparators(street),
    unitNumber: addressText.match(UNIT)?.join(' ') ?? '',
    city: trimSeparators(cityParts.join(',')).replace(STATE_AFTER_CITY, ''),
    postcode: TRAILING_POSTCODE.exec(queryWithoutUnit)?.[1] ?? '',
    customName: trimSeparators(LEADING_NAME.exec(queryWithoutUnit)?.[0] ?? ''),
  };
}
