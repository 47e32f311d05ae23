import type { DailyReminder, Reminders } from '@/services/reminders';

interface FakeReminderState {
  /** A request turns `undetermined` into `granted`, and leaves `denied` unchanged. */
  permission: 'undetermined' | 'granted' | 'denied';
  scheduledReminder: DailyReminder | null;
}

export interface FakeReminders extends Reminders {
  readonly state: FakeReminderState;
}

export function createFakeReminders(
  permission: FakeReminderState['permission'] = 'undetermined',
): FakeReminders {
  const state: FakeReminderState = { permission, scheduledReminder: null };

  function hasPermission(): Promise<boolean> {
    return Promise.resolve(state.permission === 'granted');
  }

  function updateState(changes: Partial<FakeReminderState>): Promise<void> {
    Object.assign(state, changes);
    return Promise.resolve();
  }

  return {
    state,
    hasPermission,
    requestPermission: () => {
      if (state.permission === 'undetermined') state.permission = 'granted';
      return hasPermission();
    },
    scheduleReminder: (scheduledReminder) => updateState({ scheduledReminder }),
    cancelReminder: () => updateState({ scheduledReminder: null }),
    // Simulates a user who allows notifications in the system settings.
    openSettings: () => updateState({ permission: 'granted' }),
  };
}
