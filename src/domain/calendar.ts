// A date is a YYYY-MM-DD string and a month is a YYYY-MM string. Arithmetic runs in UTC, where
// every day has 24 hours, so no result depends on the device's time zone.

const MS_PER_DAY = 24 * 60 * 60 * 1000;
export const DAYS_PER_WEEK = 7;
/** 1970-01-01 was a Thursday. Weekdays count from 0 for Sunday. */
const EPOCH_WEEKDAY = 4;

function toEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns the name of the date format that omits the year only within the year of `today`. */
export function getShortDateFormat(date: string, today: string): 'monthDay' | 'date' {
  return date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'date';
}

/** Returns the index of the week that contains `date`. Consecutive weeks differ by 1. */
export function getWeekIndex(date: string, firstWeekday: number): number {
  return Math.floor((toEpochDay(date) + EPOCH_WEEKDAY - firstWeekday) / DAYS_PER_WEEK);
}

/** Returns the seven dates of the week that contains `date`. */
export function getWeekDates(date: string, firstWeekday: number): string[] {
  const firstEpochDay =
    getWeekIndex(date, firstWeekday) * DAYS_PER_WEEK + firstWeekday - EPOCH_WEEKDAY;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => fromEpochDay(firstEpochDay + index));
}

/** Returns the whole weeks that overlap `month`, including their dates in adjacent months. */
export function getMonthWeeks(month: string, firstWeekday: number): string[][] {
  const firstDate = `${month}-01`;
  const lastDate = addDays(`${addMonths(month, 1)}-01`, -1);
  const weekCount =
    getWeekIndex(lastDate, firstWeekday) - getWeekIndex(firstDate, firstWeekday) + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekDates(addDays(firstDate, index * DAYS_PER_WEEK), firstWeekday),
  );
}
