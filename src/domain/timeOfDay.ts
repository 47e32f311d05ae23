export interface TimeOfDay {
  readonly hour: number;
  readonly minute: number;
}

/** Returns `time` as a local Date on a fixed day that has no daylight-saving transition. */
export function convertTimeToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2026, 0, 15, hour, minute);
}

export function getTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function isSameTime(first: TimeOfDay, second: TimeOfDay): boolean {
  return first.hour === second.hour && first.minute === second.minute;
}
