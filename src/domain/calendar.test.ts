import dayjs from 'dayjs';
import fc from 'fast-check';

import { addDays, addMonths, getMonth, getMonthWeeks, getWeekDates } from './calendar';

describe('addDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('returns %s + %i as %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('addMonths', () => {
  it.each([
    ['2026-12', 1, '2027-01'],
    ['2027-01', -1, '2026-12'],
  ])('returns %s + %i as %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });
});

describe('getWeekDates', () => {
  it.each([
    [0, '2027-01-03', '2027-01-09'],
    [1, '2026-12-28', '2027-01-03'],
    [6, '2027-01-02', '2027-01-08'],
  ])(
    'with firstWeekday %i returns %s to %s for Sunday 2027-01-03',
    (firstWeekday, firstDate, lastDate) => {
      const dates = getWeekDates('2027-01-03', firstWeekday);

      expect([dates[0], dates[6]]).toEqual([firstDate, lastDate]);
    },
  );
});

describe('getMonthWeeks', () => {
  it.each([
    ['2027-02', 1, 4],
    ['2027-02', 0, 5],
    ['2027-01', 0, 6],
  ])('returns %s with firstWeekday %i as %i weeks', (month, firstWeekday, expectedWeekCount) => {
    expect(getMonthWeeks(month, firstWeekday)).toHaveLength(expectedWeekCount);
  });

  it('contains each day of any month once, in the column of its weekday', () => {
    fc.assert(
      fc.property(fc.nat(1200), fc.nat(6), (monthOffset, firstWeekday) => {
        const month = addMonths('1960-01', monthOffset);
        const dates = getMonthWeeks(month, firstWeekday).flat();

        expect(new Set(dates.filter((date) => getMonth(date) === month)).size).toBe(
          dayjs(month).daysInMonth(),
        );
        expect(dates.map((date) => dayjs(date).day())).toEqual(
          dates.map((_, index) => (firstWeekday + index) % 7),
        );
      }),
    );
  });
});
