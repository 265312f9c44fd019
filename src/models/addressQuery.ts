import {countCharacters, sanitizeText} from './text';

const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 200;
// No-break spaces keep it on one line.
export const EXAMPLE_QUERY = '100\u00a0Main\u00a0St';

export type QueryProblem =
  'empty' | 'needsHouseNumber' | 'needsStreet' | 'tooLong';

/** A line break becomes a comma, because it separates the street from the city. */
export function normalizeQuery(text: string): string {
  return sanitizeText(text).replace(/\s+/g, whitespace =>
    /[\r\n]/.test(whitespace) ? ', ' : ' ',
  );
}

/** Returns why the normalized `query` must not be sent, or null when it may be. */
export function findQueryProblem(query: string): QueryProblem | null {
  const characterCount = countCharacters(query);
  if (characterCount === 0) {
    return 'empty';
  }
  if (characterCount > MAX_QUERY_LENGTH) {
    return 'tooLong';
  }
  // Text without a digit cannot match at the provider and may be a customer's name.
  if (!/\d/.test(query)) {
    return 'needsHouseNumber';
  }
  return characterCount < MIN_QUERY_LENGTH ? 'needsStreet' : null;
}

/**
 * True if one query's numbers continue the other's, as they do during typing.
 * Otherwise the house number or the unit was replaced, and it is another door.
 */
export function haveCompatibleNumbers(
  firstQuery: string,
  secondQuery: string,
): boolean {
  const [first = '', second = ''] = [firstQuery, secondQuery].map(query =>
    query.match(/\d+/g)?.join(' '),
  );
  return first.startsWith(second) || second.startsWith(first);
}
