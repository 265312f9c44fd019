import addresses from './addresses.json';

export type SampleAddress = (typeof addresses)[number];

const MAX_MATCH_COUNT = 50;

const DIRECTIONALS: Record<string, string> = {
  NORTH: 'N',
  SOUTH: 'S',
  EAST: 'E',
  WEST: 'W',
  NORTHEAST: 'NE',
  NORTHWEST: 'NW',
  SOUTHEAST: 'SE',
  SOUTHWEST: 'SW',
};

const STREET_SUFFIXES: Record<string, string> = {
  AVENUE: 'AVE',
  BOULEVARD: 'BLVD',
  CIRCLE: 'CIR',
  DRIVE: 'DR',
  ROAD: 'RD',
  SQUARE: 'SQ',
  STREET: 'ST',
  TRAIL: 'TRL',
  WAY: 'WAY',
};

const ABBREVIATIONS: Record<string, string> = {
  ...DIRECTIONALS,
  ...STREET_SUFFIXES,
  FORT: 'FT',
  MOUNT: 'MT',
  SAINT: 'ST',
  SECOND: '2ND',
  THIRD: '3RD',
  FOURTH: '4TH',
  FIFTH: '5TH',
  SIXTH: '6TH',
  TENTH: '10TH',
};

const OPTIONAL_STREET_TOKENS = new Set(
  Object.values({...DIRECTIONALS, ...STREET_SUFFIXES}),
);

const STATE_CODES = new Set(addresses.map(address => address.stateCode));

function tokenizeText(text: string): string[] {
  const tokens = text.toUpperCase().match(/[A-Z0-9/-]+/g) ?? [];
  return tokens.map(token => ABBREVIATIONS[token] ?? token);
}

/** Matches the house number and whole street name; directionals and the suffix are optional. */
function buildStreetPattern({houseNumber, street}: SampleAddress): RegExp {
  const tokens = tokenizeText(street);
  const hasName = tokens.some(token => !OPTIONAL_STREET_TOKENS.has(token));
  const tokenPatterns = tokens.map(token =>
    hasName && OPTIONAL_STREET_TOKENS.has(token)
      ? `(?:${token} )?`
      : `${token} `,
  );
  return new RegExp(`^${houseNumber} (?:[NSEW] )?${tokenPatterns.join('')}`);
}

/** A matching city or ZIP overrides the state, so a match can be in another state. */
function matchesLocality(address: SampleAddress, locality: string): boolean {
  const tokens = tokenizeText(locality);
  const postcode = /^\d{5}$/.test(tokens.at(-1) ?? '') ? tokens.pop() : null;
  const stateCode = STATE_CODES.has(tokens.at(-1) ?? '') ? tokens.pop() : null;
  if (tokens.length === 0 && !postcode) {
    return stateCode === address.stateCode;
  }
  return (
    postcode === address.postcode ||
    tokens.join(' ') === tokenizeText(address.city).join(' ')
  );
}

export function matchAddresses(oneLineAddress: string): SampleAddress[] {
  const normalizedText = `${tokenizeText(oneLineAddress).join(' ')} `;
  return addresses
    .filter(address => {
      const street = buildStreetPattern(address).exec(normalizedText)?.[0];
      return (
        street !== undefined &&
        matchesLocality(address, normalizedText.slice(street.length))
      );
    })
    .sort((first, second) => first.city.localeCompare(second.city))
    .slice(0, MAX_MATCH_COUNT);
}
