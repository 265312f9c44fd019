import {formatCompactDate, formatRelativeDateTime} from './dateFormats';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T12:00')}));

it.each([
  ['2027-01-08T08:12', '8:12\u00a0AM'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-05T08:00', 'Tue'],
  ['2027-01-01T08:00', 'Jan 1'],
  ['2026-12-18T08:00', 'Dec 18'],
  ['2026-01-08T08:00', 'Jan 2026'],
])('formats the compact date of %s', (timestamp, expected) => {
  expect(formatCompactDate(timestamp)).toBe(expected);
});

it.each([
  ['2027-01-08T07:02', 'Today, 7:02\u00a0AM'],
  ['2027-01-07T18:48', 'Yesterday, 6:48\u00a0PM'],
  ['2027-01-05T07:15', 'Jan 5, 7:15\u00a0AM'],
])('formats the relative time of %s', (timestamp, expected) => {
  expect(formatRelativeDateTime(timestamp)).toBe(expected);
});
