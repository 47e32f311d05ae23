import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminders } from './expoReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const REMINDER = {
  time: { hour: 7, minute: 30 },
  title: 'Title',
  body: 'Body',
  channelName: 'Channel',
};
const isAndroid = Platform.OS === 'android';
const reminders = createExpoReminders();

function setPermissionStatus(status: string) {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ status });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('createExpoReminders', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['undetermined', false],
  ])('maps the status %s to %s without a prompt', async (status, expectedResult) => {
    setPermissionStatus(status);

    expect(await reminders.hasPermission()).toBe(expectedResult);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports no permission for a blocked channel on Android only', async () => {
    setPermissionStatus('granted');
    (Notifications.getNotificationChannelAsync as jest.Mock).mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await reminders.hasPermission()).toBe(!isAndroid);
  });

  it('requests alerts and sounds but no badge', async () => {
    setPermissionStatus('granted');

    expect(await reminders.requestPermission()).toBe(true);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('schedules and cancels under one fixed identifier', async () => {
    await reminders.scheduleReminder(REMINDER);
    await reminders.cancelReminder();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-reminder',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'daily', channelId: 'daily-reminder', hour: 7, minute: 30 },
    });
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  });

  it('creates the channel on Android only', async () => {
    await reminders.scheduleReminder(REMINDER);

    expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toEqual(
      isAndroid ? [['daily-reminder', { name: 'Channel', importance: 5 }]] : [],
    );
  });
});
