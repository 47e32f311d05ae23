import { randomUUID } from 'node:crypto';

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
