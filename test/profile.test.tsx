import { screen } from '@testing-library/react-native';
import { useCalendars, Weekday } from 'expo-localization';

import { storedSettings } from '@/storage/settings';
import { setAppState } from '@test/support/appState';
import { createLogsOnDates } from '@test/support/factories';
import { advanceTime, pressButton, pressControl } from '@test/support/interactions';
import { renderProfile } from '@test/support/profileDriver';

import appConfig from '../app.json';

const MS_UNTIL_MIDNIGHT = 12 * 60 * 60 * 1000;

function setFirstWeekday(firstWeekday: Weekday) {
  (useCalendars as jest.Mock).mockReturnValue([{ firstWeekday }]);
}

beforeEach(() => setFirstWeekday(Weekday.SUNDAY));

describe('recent history', () => {
  it('shows the year only for a log from another year', async () => {
    await renderProfile({ logs: createLogsOnDates('2027-01-08', '2026-12-30') });

    expect(screen.getByText('Jan 8 · Hands')).toBeOnTheScreen();
    expect(screen.getByText('Dec 30, 2026 · Hands')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('shows the streak, the totals of the month and the days of the week', async () => {
    await renderProfile({
      logs: createLogsOnDates('2027-01-08', '2027-01-08', '2027-01-04', '2026-12-30'),
    });

    expect(screen.getByLabelText('Week streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes: 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday, January 8, 2027: 2 sessions')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today: No session')).toBeOnTheScreen();
  });

  it("starts the week on the device's first weekday", async () => {
    setFirstWeekday(Weekday.MONDAY);

    await renderProfile({ logs: createLogsOnDates('2027-01-04', '2027-01-03') });

    expect(screen.getByLabelText('Week streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunday, January 10/)).toBeOnTheScreen();
  });

  it('moves to the next week at midnight', async () => {
    await renderProfile({ logs: createLogsOnDates('2027-01-01') });
    expect(screen.getByLabelText('Week streak: 1')).toBeOnTheScreen();

    await advanceTime(MS_UNTIL_MIDNIGHT);

    expect(screen.getByLabelText('Week streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Saturday, January 16/)).toBeOnTheScreen();
  });

  it('moves to the current month on foreground', async () => {
    await renderProfile({ logs: createLogsOnDates('2027-01-08') });
    await setAppState('background');

    jest.setSystemTime(new Date(2027, 1, 1, 8));
    await setAppState('active');

    expect(screen.getByLabelText('This month: 0')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('applies and stores a language at once, including its date format', async () => {
    await renderProfile({ logs: createLogsOnDates('2027-01-08') });

    await pressButton(/^Language/);
    await pressControl('radio', '日本語');

    expect(screen.getByRole('tab', { name: 'マイページ' })).toBeOnTheScreen();
    expect(screen.getByText('1月8日 · 手でケア')).toBeOnTheScreen();
    expect(await storedSettings.read()).toMatchObject({ locale: 'ja' });
  });

  it('returns to the device language', async () => {
    await renderProfile();
    await pressButton(/^Language/);
    await pressControl('radio', '中文');

    await pressButton(/^语言/);
    await pressControl('radio', '跟随系统');

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
    expect(await storedSettings.read()).toMatchObject({ locale: null });
  });

  it('turns voice cues off', async () => {
    await renderProfile();

    await pressControl('switch', 'Voice cues');

    expect(screen.getByRole('switch', { name: 'Voice cues' })).not.toBeChecked();
    expect(await storedSettings.read()).toMatchObject({ voiceCuesEnabled: false });
  });
});

describe('about', () => {
  it.each(['Medical disclaimer', 'Privacy policy', 'Terms of use'])('opens %s', async (title) => {
    await renderProfile();

    await pressButton(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('shows the version in app.json', async () => {
    await renderProfile();

    expect(screen.getByText(`Jadeline · Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  });
});
