import { randomUUID } from 'node:crypto';

import type { AcupointId } from '@/content/acupointIds';
import type { Favorite } from '@/domain/favorites';
import type { SessionLog } from '@/domain/sessionLog';

export function createSessionLog(overrides: Partial<SessionLog> = {}): SessionLog {
  return {
    id: randomUUID(),
    scenarioId: 'jaw',
    method: 'hands',
    startedAt: '2027-01-08T12:00:00.000Z',
    endedAt: '2027-01-08T12:04:00.000Z',
    utcOffsetMinutes: 0,
    activeSeconds: 240,
    stepsCompleted: 8,
    stepsTotal: 8,
    completed: true,
    feeling: null,
    note: null,
    ...overrides,
  };
}

/** Creates one log for each YYYY-MM-DD date, which ends shortly after noon UTC. */
export function createLogsOnDates(...dates: string[]): SessionLog[] {
  return dates.map((date) =>
    createSessionLog({ startedAt: `${date}T12:00:00.000Z`, endedAt: `${date}T12:04:00.000Z` }),
  );
}

/** Each favorite is newer than the previous one. */
export function createFavorites(...acupointIds: AcupointId[]): Favorite[] {
  return acupointIds.map((acupointId, index) => ({
    acupointId,
    createdAt: new Date(Date.UTC(2020, 0, index + 1)).toISOString(),
  }));
}
