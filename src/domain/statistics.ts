import { addDays, getMonth, getWeekIndex } from './calendar';
import { getLogDate, type SessionLog } from './sessionLog';

/** Logs grouped by their own calendar day and month. Keys and groups keep the input order. */
export interface LogIndex {
  readonly logsByDate: ReadonlyMap<string, readonly SessionLog[]>;
  readonly logsByMonth: ReadonlyMap<string, readonly SessionLog[]>;
}

export interface CalendarDay {
  readonly date: string;
  readonly isToday: boolean;
  readonly sessionCount: number;
}

interface MonthTotals {
  readonly sessionCount: number;
  readonly minuteCount: number;
}

function appendToGroup(groups: Map<string, SessionLog[]>, key: string, log: SessionLog): void {
  const group = groups.get(key);
  if (group) group.push(log);
  else groups.set(key, [log]);
}

export function createLogIndex(logs: readonly SessionLog[]): LogIndex {
  const logsByDate = new Map<string, SessionLog[]>();
  const logsByMonth = new Map<string, SessionLog[]>();
  for (const log of logs) {
    const date = getLogDate(log);
    appendToGroup(logsByDate, date, log);
    appendToGroup(logsByMonth, getMonth(date), log);
  }
  return { logsByDate, logsByMonth };
}

export function getCalendarDay({ logsByDate }: LogIndex, date: string, today: string): CalendarDay {
  return { date, isToday: date === today, sessionCount: logsByDate.get(date)?.length ?? 0 };
}

export function getMonthTotals({ logsByMonth }: LogIndex, month: string): MonthTotals {
  const logs = logsByMonth.get(month) ?? [];
  const activeSeconds = logs.reduce((sum, log) => sum + log.activeSeconds, 0);
  // Any activity counts as at least one minute.
  const minuteCount = activeSeconds === 0 ? 0 : Math.max(1, Math.round(activeSeconds / 60));
  return { sessionCount: logs.length, minuteCount };
}

/** Returns the number of consecutive weeks with a session, or 0 once a whole week is missed. */
export function getWeekStreak(
  { logsByDate }: LogIndex,
  today: string,
  firstWeekday: number,
): number {
  const activeWeeks = new Set(
    Array.from(logsByDate.keys(), (date) => getWeekIndex(date, firstWeekday)),
  );

  function countWeeksEndingAt(lastWeekIndex: number): number {
    let weekCount = 0;
    while (activeWeeks.has(lastWeekIndex - weekCount)) weekCount++;
    return weekCount;
  }

  const currentWeekIndex = getWeekIndex(today, firstWeekday);
  return Math.max(
    countWeeksEndingAt(currentWeekIndex),
    // The current week does not break the streak until it has ended.
    countWeeksEndingAt(currentWeekIndex - 1),
    // After travel to an earlier time zone, the newest log can be dated tomorrow.
    countWeeksEndingAt(getWeekIndex(addDays(today, 1), firstWeekday)),
  );
}
