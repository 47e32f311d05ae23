import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { RenderAppOptions } from '@test/renderApp';
import { returnFromBackground } from '@test/support/appState';
import { advanceTime, pressButton, pressControl } from '@test/support/interactions';
import { renderProfile } from '@test/support/profileDriver';

const ENABLED_OPTIONS = {
  notificationPermission: 'granted',
  settings: { reminderEnabled: true },
} as const;

async function renderReminder(options?: RenderAppOptions) {
  const { reminders } = await renderProfile(options);
  await pressButton(/^Daily reminder/);
  return reminders;
}

async function toggleReminder() {
  await pressControl('switch', 'Remind me every day');
}

async function pickNativeTime(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    act(() =>
      jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date),
    );
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    await pressButton('Save');
  }
  await advanceTime(0);
}

describe('the daily reminder', () => {
  it('is off by default and requests no permission, even when a time is selected', async () => {
    const reminders = await renderReminder();

    await pressControl('radio', /^Morning/);

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(reminders.state).toEqual({ permission: 'undetermined', scheduledReminder: null });
  });

  it('requests permission and is scheduled when turned on', async () => {
    const reminders = await renderReminder();

    await toggleReminder();

    expect(reminders.state).toMatchObject({
      permission: 'granted',
      scheduledReminder: { time: { hour: 21, minute: 30 }, title: 'A few minutes for your face' },
    });
  });

  it('is cancelled when turned off', async () => {
    const reminders = await renderReminder(ENABLED_OPTIONS);
    expect(reminders.state.scheduledReminder).not.toBeNull();

    await toggleReminder();

    expect(reminders.state.scheduledReminder).toBeNull();
  });

  it('moves to a preset time, which Profile shows', async () => {
    const reminders = await renderReminder(ENABLED_OPTIONS);

    await pressControl('radio', /^Morning/);
    await pressButton('Back');

    expect(reminders.state.scheduledReminder?.time).toEqual({ hour: 7, minute: 30 });
    expect(screen.getByText('7:30 AM')).toBeOnTheScreen();
  });

  it('moves to a time from the native picker', async () => {
    const reminders = await renderReminder(ENABLED_OPTIONS);

    await pressControl('radio', 'Custom time');
    await pickNativeTime(new Date(2027, 0, 9, 0, 5));

    expect(reminders.state.scheduledReminder?.time).toEqual({ hour: 0, minute: 5 });
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/12:05 AM/);
  });

  it('stays cancelled when an earlier schedule request is slow', async () => {
    const reminders = await renderReminder();
    const { scheduleReminder } = reminders;
    reminders.scheduleReminder = async (reminder) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      await scheduleReminder(reminder);
    };

    await toggleReminder();
    await toggleReminder();
    await advanceTime(3000);

    expect(reminders.state.scheduledReminder).toBeNull();
  });

  it('is rescheduled in a new language', async () => {
    const { reminders } = await renderProfile(ENABLED_OPTIONS);

    await pressButton(/^Language/);
    await pressControl('radio', '中文');

    expect(reminders.state.scheduledReminder).toMatchObject({
      title: '留几分钟给自己',
      channelName: '每日提醒',
    });
  });

  it('reports a failed schedule request and retries on foreground', async () => {
    const reminders = await renderReminder();
    jest.spyOn(reminders, 'scheduleReminder').mockRejectedValueOnce(new Error('Alarm failed'));

    await toggleReminder();
    expect(screen.getByText('Couldn’t update your daily reminder.')).toBeOnTheScreen();

    await returnFromBackground();
    expect(reminders.state.scheduledReminder).not.toBeNull();
  });
});

describe('without notification permission', () => {
  it('shows the denied state and schedules nothing', async () => {
    const reminders = await renderReminder({ notificationPermission: 'denied' });

    await toggleReminder();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(reminders.state.scheduledReminder).toBeNull();
  });

  it('schedules the reminder after permission is granted in Settings', async () => {
    const reminders = await renderReminder({ notificationPermission: 'denied' });
    await toggleReminder();

    await pressButton('Open Settings');
    await returnFromBackground();

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(reminders.state.scheduledReminder).not.toBeNull();
  });

  it('shows on Profile that permission was revoked in Settings', async () => {
    const { reminders } = await renderProfile(ENABLED_OPTIONS);

    reminders.state.permission = 'denied';
    await returnFromBackground();

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    expect(reminders.state.scheduledReminder).toBeNull();
  });
});
