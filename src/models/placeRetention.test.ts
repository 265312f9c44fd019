import dayjs from 'dayjs';

import {countRemainingDays} from './placeRetention';

it.each([
  [0, 30],
  [25, 29],
  [30 * 24 - 1, 1],
  [31 * 24, 1],
  [-48, 30],
])(
  '%i hours after a deletion, %i days remain',
  (hourCount, expectedDayCount) => {
    const deletedAt = dayjs().subtract(hourCount, 'hour').toISOString();

    expect(countRemainingDays(deletedAt)).toBe(expectedDayCount);
  },
);
