import { createLogsOnDates, createSessionLog } from '@test/support/factories';

import type { SessionLog } from './sessionLog';
import { createLogIndex, getCalendarDay, getMonthTotals, getWeekStreak } from './statistics';

const SUNDAY = 0;
const MONDAY = 1;

/** Creates a log that ended at the wall-clock time `localDateTime` in a zone `utcOffsetHours` east of UTC. */
function createLogAt(localDateTime: string, utcOffsetHours = 0) {
  const endedAtMs = Date.parse(`${localDateTime}Z`) - utcOffsetHours * 3_600_000;
  return createSessionLog({
    startedAt: new Date(endedAtMs - 240_000).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    utcOffsetMinutes: utcOffsetHours * 60,
  });
}

function countStreak(logs: SessionLog[], today: string, firstWeekday = SUNDAY) {
  return getWeekStreak(createLogIndex(logs), today, firstWeekday);
}

// 2027-01-09 is a Saturday.
describe('getWeekStreak', () => {
  it('returns 0 without logs', () => {
    expect(countStreak([], '2027-01-09')).toBe(0);
  });

  it('counts a week with several sessions once', () => {
    expect(
      countStreak(createLogsOnDates('2027-01-08', '2027-01-08', '2027-01-04'), '2027-01-09'),
    ).toBe(1);
  });

  it('counts consecutive weeks across a year boundary', () => {
    expect(
      countStreak(createLogsOnDates('2027-01-09', '2026-12-27', '2026-12-26'), '2027-01-09'),
    ).toBe(3);
  });

  it('stops at a week without a session', () => {
    expect(countStreak(createLogsOnDates('2027-01-09', '2026-12-26'), '2027-01-09')).toBe(1);
  });

  it('keeps the streak through the last day of a week without a session', () => {
    expect(countStreak(createLogsOnDates('2027-01-02', '2026-12-26'), '2027-01-09')).toBe(2);
  });

  it('returns 0 after the midnight that ends a week without a session', () => {
    expect(countStreak(createLogsOnDates('2027-01-02', '2026-12-26'), '2027-01-10')).toBe(0);
  });

  it.each([
    [SUNDAY, 2],
    [MONDAY, 1],
  ])('with firstWeekday %i counts Saturday and Sunday as %i', (firstWeekday, expectedStreak) => {
    expect(
      countStreak(createLogsOnDates('2027-01-10', '2027-01-09'), '2027-01-10', firstWeekday),
    ).toBe(expectedStreak);
  });

  it('assigns a session that crosses midnight to the week in which it ended', () => {
    const logs = [createLogAt('2027-01-10T00:02', 9), createLogAt('2027-01-09T23:57', 9)];

    expect(countStreak(logs, '2027-01-10')).toBe(2);
  });

  it('counts the week after the 167-hour week in which daylight saving time starts', () => {
    const logs = [createLogAt('2027-03-21T00:05', -4), createLogAt('2027-03-14T00:05', -5)];

    expect(countStreak(logs, '2027-03-21')).toBe(2);
  });

  it('counts the 169-hour week in which daylight saving time ends once', () => {
    const logs = [createLogAt('2027-11-13T23:55', -5), createLogAt('2027-11-07T00:05', -4)];

    expect(countStreak(logs, '2027-11-14')).toBe(1);
  });

  it('keeps each log in the week of its own time zone after travel', () => {
    // In UTC, a week without a session separates these logs.
    const logs = [createLogAt('2027-01-16T21:00', -8), createLogAt('2027-01-03T07:00', 9)];

    expect(countStreak(logs, '2027-01-17')).toBe(2);
  });

  it('counts a log dated in the next week after a flight across the date line', () => {
    const logs = [createLogAt('2027-01-10T07:00', 9), createLogAt('2027-01-05T07:00', 9)];

    expect(countStreak(logs, '2027-01-09')).toBe(2);
  });

  it('ignores a log dated weeks ahead', () => {
    expect(countStreak(createLogsOnDates('2027-06-01'), '2027-01-09')).toBe(0);
  });
});

describe('getMonthTotals', () => {
  it('assigns a log to the month of its own time zone', () => {
    const logs = [
      createLogAt('2026-12-31T20:00', -8),
      createLogAt('2027-01-01T07:00', 9),
      createLogAt('2027-01-01T08:00', 9),
    ];

    expect(getMonthTotals(createLogIndex(logs), '2027-01')).toEqual({
      sessionCount: 2,
      minuteCount: 8,
    });
  });

  it.each([
    [[], 0],
    [[21], 1],
    [[80, 80, 80], 4],
  ])('rounds the sum of %j seconds to %i minutes', (durations, expectedMinuteCount) => {
    const logs = durations.map((activeSeconds) => createSessionLog({ activeSeconds }));

    expect(getMonthTotals(createLogIndex(logs), '2027-01').minuteCount).toBe(expectedMinuteCount);
  });
});

describe('getCalendarDay', () => {
  it('counts the sessions of the date', () => {
    const logIndex = createLogIndex(createLogsOnDates('2027-01-09', '2027-01-08', '2027-01-08'));

    expect(getCalendarDay(logIndex, '2027-01-08', '2027-01-09')).toEqual({
      date: '2027-01-08',
      isToday: false,
      sessionCount: 2,
    });
  });
});
