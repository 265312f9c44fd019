import {findQueryProblem, normalizeQuery} from './addressQuery';

it.each([
  ['  100   Main\tSt ', '100 Main St'],
  ['100 Main St\r\nColumbus', '100 Main St, Columbus'],
  ['100\u00a0Main St', '100 Main St'],
  ['100 Main\0 St\ud800', '100 Main St\ufffd'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeQuery(text)).toBe(expected);
});

it.each([
  ['', 'empty'],
  ['10', 'needsStreet'],
  ['Jane Doe', 'needsHouseNumber'],
  ['1'.repeat(201), 'tooLong'],
  ['1'.repeat(200), null],
  ['1 A', null],
])('finds the problem of query %#', (query, expected) => {
  expect(findQueryProblem(query)).toBe(expected);
});
