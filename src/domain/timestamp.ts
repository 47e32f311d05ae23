import * as v from 'valibot';

function isExistingTime(timestamp: string): boolean {
  // Date.parse rolls a day past the end of its month, such as February 31, into the next month.
  const dayOfMonth = new Date(timestamp.slice(0, 10)).getUTCDate();
  return dayOfMonth === Number(timestamp.slice(8, 10)) && !Number.isNaN(Date.parse(timestamp));
}

/** An ISO 8601 date and time, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.check(isExistingTime));
