import {getNextUpdatedAt} from './timestamps';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T12:00:00Z')}));

it('uses the clock when it is ahead of the previous edit', () => {
  expect(getNextUpdatedAt('2027-01-01T00:00:00.000Z')).toBe(
    '2027-01-08T12:00:00.000Z',
  );
});

it('exceeds the previous edit when the clock went back', () => {
  expect(getNextUpdatedAt('2027-02-01T00:00:00.000Z')).toBe(
    '2027-02-01T00:00:00.001Z',
  );
});
