import * as v from 'valibot';

import { METHODS } from '@/content/methods';
import { SCENARIO_IDS } from '@/content/scenarioIds';

import { timestampSchema } from './timestamp';

/** 1 is uncomfortable and 5 is very relaxed. */
export const FEELINGS = [1, 2, 3, 4, 5] as const;
export type Feeling = (typeof FEELINGS)[number];

export const MAX_NOTE_LENGTH = 500;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Counts Unicode code points, the unit of MAX_NOTE_LENGTH. */
export function getNoteLength(note: string): number {
  return Array.from(note).length;
}

/** Returns null for a blank `note`, and any other unchanged. */
export function normalizeNote(note: string): string | null {
  return note.trim() === '' ? null : note;
}

const noteSchema = v.pipe(
  v.string(),
  v.check((note) => getNoteLength(note) <= MAX_NOTE_LENGTH),
  v.transform(normalizeNote),
);

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const logFieldsSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  scenarioId: v.picklist(SCENARIO_IDS),
  method: v.picklist(METHODS),
  startedAt: timestampSchema,
  /** Limited to the years 1000 to 2999, because the calendar functions need a four-digit year. */
  endedAt: v.pipe(timestampSchema, v.regex(/^[12]/)),
  /** Minutes east of UTC at `endedAt`, so the log keeps its calendar day after travel. */
  utcOffsetMinutes: v.pipe(
    v.number(),
    v.minValue(-MAX_UTC_OFFSET_MINUTES),
    v.maxValue(MAX_UTC_OFFSET_MINUTES),
  ),
  /** Duration with pauses excluded. */
  activeSeconds: countSchema,
  stepsCompleted: countSchema,
  stepsTotal: countSchema,
  /** True when the user reached the end of the routine. */
  completed: v.boolean(),
  feeling: v.nullable(v.picklist(FEELINGS)),
  note: v.nullable(noteSchema),
});

export const sessionLogSchema = v.pipe(
  logFieldsSchema,
  v.forward(
    v.check((log) => log.stepsCompleted <= log.stepsTotal),
    ['stepsCompleted'],
  ),
);

export type SessionLog = v.InferOutput<typeof sessionLogSchema>;

/** Returns `endedAt` as YYYY-MM-DDTHH:mm in the time zone where the session ended. */
export function getLogDateTime(log: SessionLog): string {
  const localTimeMs = Date.parse(log.endedAt) + log.utcOffsetMinutes * 60_000;
  return new Date(localTimeMs).toISOString().slice(0, 16);
}

/** Returns the date (YYYY-MM-DD) on which the session ended, in the time zone where it ended. */
export function getLogDate(log: SessionLog): string {
  return getLogDateTime(log).slice(0, 10);
}

/** Returns a copy of `logs` in descending order of `endedAt`. */
export function sortLogsNewestFirst(logs: readonly SessionLog[]): SessionLog[] {
  return logs
    .map((log) => ({ log, endedAtMs: Date.parse(log.endedAt) }))
    .sort((first, second) => second.endedAtMs - first.endedAtMs)
    .map(({ log }) => log);
}

/** Returns `logs`, which are sorted newest first, with `log` inserted or replaced by ID. */
export function upsertLog(logs: readonly SessionLog[], log: SessionLog): SessionLog[] {
  const nextLogs = logs.filter(({ id }) => id !== log.id);
  const endedAtMs = Date.parse(log.endedAt);
  const olderLogIndex = nextLogs.findIndex(({ endedAt }) => Date.parse(endedAt) <= endedAtMs);
  nextLogs.splice(olderLogIndex === -1 ? nextLogs.length : olderLogIndex, 0, log);
  return nextLogs;
}
