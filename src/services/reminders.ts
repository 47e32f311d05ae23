import type { TimeOfDay } from '@/domain/timeOfDay';

export interface DailyReminder {
  readonly time: TimeOfDay;
  readonly title: string;
  readonly body: string;
  /** The name of the notification channel in Android's settings. */
  readonly channelName: string;
}

export interface Reminders {
  /** Resolves with true when the system would display a reminder. Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still offers it, then resolves like `hasPermission`. */
  requestPermission: () => Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder: (reminder: DailyReminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}
