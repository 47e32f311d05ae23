import { z } from 'zod';

const DATE_TIME_PATTERN = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})(?:[T ](.+))?$/;
const TIME_PATTERN = /^(\d{1,2}):(\d{2})(:\d{2}(?:\.\d+)?)?(Z|[+-]\d{2}:\d{2})?$/;
const END_OF_DAY_UTC = '23:59:59.999Z';
const MONTH_COUNT = 12;
const FORMAT_HINT = 'write it as YYYY-MM-DD or YYYY-MM-DDThh:mm:ssZ';

const timestampSchema = z.iso.datetime({ offset: true });

/** Returns each distinct ISO date that the three numbers can denote. */
function getDateCandidates(first: string, second: string, third: string): string[] {
  const fieldOrders =
    first.length === 4
      ? [{ year: first, month: second, day: third }]
      : [
          { year: third, month: first, day: second },
          { year: third, month: second, day: first },
        ];
  const dates = fieldOrders
    .filter(({ year, month }) => year.length === 4 && Number(month) <= MONTH_COUNT)
    .map(({ year, month, day }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
  return [...new Set(dates)];
}

/** Adds the leading zero, seconds and UTC designator that spreadsheets omit. */
function normalizeTime(time: string): string {
  const [, hour, minute, seconds = ':00', offset = 'Z'] = TIME_PATTERN.exec(time) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}${seconds}${offset}` : time;
}

/** Maps an `expires_at` cell to epoch milliseconds, or to null if it is empty. */
export const expirySchema = z.string().transform((cell, context) => {
  if (cell === '') return null;

  const [, first = '', second = '', third = '', time] = DATE_TIME_PATTERN.exec(cell) ?? [];
  const dates = getDateCandidates(first, second, third);
  if (dates.length > 1) {
    context.addIssue(`the order of day and month is ambiguous; write ${dates.join(' or ')}`);
    return z.NEVER;
  }

  const timestamp = `${dates[0] ?? ''}T${time ? normalizeTime(time) : END_OF_DAY_UTC}`;
  if (!timestampSchema.safeParse(timestamp).success) {
    context.addIssue(`not a valid date; ${FORMAT_HINT}, or leave it empty for no expiry`);
    return z.NEVER;
  }
  return Date.parse(timestamp);
});
