import { getDayPeriod } from './dayPeriod';

describe('getDayPeriod', () => {
  it.each([
    ['evening', 3],
    ['morning', 4],
    ['morning', 11],
    ['afternoon', 12],
    ['afternoon', 17],
    ['evening', 18],
  ])('returns %s for hour %i', (expectedPeriod, hour) => {
    expect(getDayPeriod(hour)).toBe(expectedPeriod);
  });
});
