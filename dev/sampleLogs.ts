import dayjs, { type Dayjs } from 'dayjs';

import { getRoutineSteps } from '@/content/routines';
import { estimateMinutes } from '@/content/routineStep';
import type { ScenarioId } from '@/content/scenarioIds';
import type { Feeling, SessionLog } from '@/domain/sessionLog';
import { getElement } from '@/face/arrayElement';
import { readSessionLogs, writeSessionLogs } from '@/storage/sessionLogs';

// The cycle lengths are pairwise coprime, so the combinations do not visibly repeat.
const DAY_GAPS = [1, 1, 1, 2, 1, 3, 1, 2, 1, 1, 4];
const SCENARIOS: ScenarioId[] = [
  'jaw',
  'cheeks',
  'morning',
  'evening',
  'brows',
  'jaw',
  'forehead',
  'evening',
  'mouth',
];
const FEELINGS: (Feeling | null)[] = [5, 4, 3, 5, 4, null, 4, 5, 4, 2, 5, null, 4];
const NOTES = [
  'Jaw felt tight after a day of calls.',
  null,
  null,
  'A little more oil next time.\nFell asleep right after 😴',
  null,
  null,
  null,
];
const START_HOURS: Partial<Record<ScenarioId, number>> = { morning: 7, brows: 15, forehead: 12 };
const DEFAULT_START_HOUR = 21;

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  return getElement(elements, index % elements.length);
}

function createSampleLog(logIndex: number, day: Dayjs): SessionLog {
  const scenarioId = getCyclicElement(SCENARIOS, logIndex);
  const method = logIndex % 4 === 1 ? 'tool' : 'hands';
  const steps = getRoutineSteps(scenarioId, method);
  const completed = logIndex % 17 !== 5;
  const completedSteps = completed ? steps : steps.slice(0, Math.ceil(steps.length / 2));
  const activeSeconds = estimateMinutes(completedSteps) * 60 + ((logIndex * 7 + 12) % 25);
  const startTime = day
    .hour(START_HOURS[scenarioId] ?? DEFAULT_START_HOUR)
    .minute((logIndex * 19 + 34) % 59);

  return {
    id: `00000000-0000-4000-8000-${String(logIndex).padStart(12, '0')}`,
    scenarioId,
    method,
    startedAt: startTime.toISOString(),
    endedAt: startTime.add(activeSeconds, 'second').toISOString(),
    utcOffsetMinutes: startTime.utcOffset(),
    activeSeconds,
    stepsCompleted: completedSteps.length,
    stepsTotal: steps.length,
    completed,
    feeling: getCyclicElement(FEELINGS, logIndex),
    note: getCyclicElement(NOTES, logIndex),
  };
}

/** Returns a history with rest days that ends yesterday, newest first. */
export function createSampleLogs(logCount: number): SessionLog[] {
  let day = dayjs().startOf('day');
  return Array.from({ length: logCount }, (_, logIndex) => {
    day = day.subtract(getCyclicElement(DAY_GAPS, logIndex), 'day');
    return createSampleLog(logIndex, day);
  });
}

/** Writes `logCount` sample logs, unless storage already holds a log. */
export async function seedSessionLogs(logCount: number): Promise<void> {
  const storedLogs = await readSessionLogs();
  if (storedLogs.length === 0) await writeSessionLogs(createSampleLogs(logCount));
}
