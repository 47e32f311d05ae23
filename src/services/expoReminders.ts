import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { DailyReminder, Reminders } from './reminders';

// Both platforms replace a pending request that has the same identifier.
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Android users can block one channel while the app keeps its notification permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  const { status } = await Notifications.getPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED && !(await isChannelBlocked());
}

async function requestPermission(): Promise<boolean> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

async function scheduleReminder({ time, title, body, channelName }: DailyReminder): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      ...time,
    },
  });
}

/** Sets no notification handler, so a reminder is not displayed while the app is in use. */
export function createExpoReminders(): Reminders {
  return {
    hasPermission,
    requestPermission,
    scheduleReminder,
    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    openSettings: () => Linking.openSettings(),
  };
}
