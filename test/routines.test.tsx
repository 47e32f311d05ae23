import { fireEvent, screen } from '@testing-library/react-native';

import { storedSettings } from '@/storage/settings';
import { renderApp, type RenderAppOptions } from '@test/renderApp';
import { setAppState } from '@test/support/appState';
import { createSessionLog } from '@test/support/factories';
import { advanceTime, pressButton, pressControl } from '@test/support/interactions';
import { renderSubscriberApp } from '@test/support/sessionDriver';

const LOCKED_HINT = 'Guided sessions need a subscription.';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 8) });
});

describe('Routines', () => {
  it('updates the greeting when the app returns to the foreground', async () => {
    await renderApp();
    expect(screen.getByText('Good morning')).toBeOnTheScreen();

    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 9, 21));
    await setAppState('active');

    expect(screen.getByText('Good evening')).toBeOnTheScreen();
  });

  it('updates the greeting at noon while the app stays open', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 11, 59));
    await renderApp();

    await advanceTime(60_000);

    expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
  });

  it('shows the latest log, dated in the time zone where it ended', async () => {
    const logs = [
      createSessionLog({ endedAt: '2027-01-02T12:00:00.000Z', scenarioId: 'brows' }),
      createSessionLog({ endedAt: '2027-01-06T20:00:00.000Z', utcOffsetMinutes: 540 }),
    ];
    await renderApp({ logs });

    expect(screen.getByText('Last session: Jan 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last session: Jan 7, Jaw Unwind, Hands')).toBeOnTheScreen();
  });

  it('includes the year when the latest log is from an earlier year', async () => {
    await renderApp({ logs: [createSessionLog({ endedAt: '2026-12-30T12:00:00.000Z' })] });

    expect(screen.getByText('Last session: Dec 30, 2026')).toBeOnTheScreen();
  });

  it('repeats the scenario and method of the latest log', async () => {
    const logs = [createSessionLog({ scenarioId: 'evening', method: 'tool' })];
    await renderSubscriberApp({ logs, settings: { method: 'hands' } });

    await pressButton('Repeat');
    await pressButton('Skip step');

    expect(screen.getByText('Jaw circles')).toBeOnTheScreen();
  });

  it('opens the Paywall on Repeat when the subscription has expired', async () => {
    await renderApp({ userType: 'expired', logs: [createSessionLog()] });

    await pressButton('Repeat');

    expect(screen.getByText('Jadeline Guided')).toBeOnTheScreen();
  });

  it.each([
    ['zh-Hant-TW', '下颌放松, 下颌 · 4 分钟'],
    ['ja-JP', 'あごまわりをゆるめる, あご · 4分'],
  ])('translates the cards for device language %s', async (deviceLanguage, expectedName) => {
    await renderApp({ deviceLanguage });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('Scenario Detail', () => {
  async function renderScenarioDetail(options?: RenderAppOptions) {
    await renderApp(options);
    await pressButton(/^Forehead Unwind/);
  }

  it('shows the duration and step count of the selected method', async () => {
    await renderScenarioDetail();
    expect(screen.getByText('Forehead · 3 min · 7 steps')).toBeOnTheScreen();

    await pressControl('radio', 'Tool');

    expect(screen.getByText('Forehead · 4 min · 9 steps')).toBeOnTheScreen();
  });

  it('stores the selected method and applies it to other scenarios', async () => {
    await renderScenarioDetail();

    await pressControl('radio', 'Tool');
    await pressButton('Back');
    await pressButton(/^Jaw Unwind/);

    expect(screen.getByRole('radio', { name: 'Tool' })).toBeChecked();
    expect(await storedSettings.read()).toMatchObject({ method: 'tool' });
  });

  it('shows the tool guide only when the method is tool', async () => {
    await renderScenarioDetail();
    expect(screen.queryByText('Using the tool')).toBeNull();

    await pressControl('radio', 'Tool');

    expect(screen.getByText('Almost flat, about 15° to the skin.')).toBeOnTheScreen();
    expect(screen.getByText(/^Use your hands instead/)).toBeOnTheScreen();
  });

  it('expands and collapses a step for a free user', async () => {
    const instruction = 'From the center to the temples.';
    await renderScenarioDetail({ userType: 'free' });

    await pressButton(/^Forehead sweep/);
    expect(screen.getByRole('button', { name: /^Forehead sweep/ })).toBeExpanded();
    expect(screen.getByText(instruction)).toBeOnTheScreen();

    await pressButton(/^Forehead sweep/);
    expect(screen.queryByText(instruction)).toBeNull();
  });

  it('opens the acupoint of a press step for a free user, beyond the free map cards', async () => {
    await renderScenarioDetail({ userType: 'free' });

    await pressButton(/^Press Yangbai/);
    expect(screen.getByText('Press for 4 seconds, release for 2')).toBeOnTheScreen();
    await pressButton('About this acupoint');

    expect(screen.getByRole('button', { name: 'Add Yangbai to favorites' })).toBeOnTheScreen();
  });

  it('opens the safety advice with one press', async () => {
    await renderScenarioDetail();

    await pressButton('Safety advice');

    expect(screen.getByText('Botulinum toxin or filler')).toBeOnTheScreen();
    expect(screen.getByText('When to get urgent care')).toBeOnTheScreen();
  });

  it('repeats the title in the navigation bar after a scroll', async () => {
    await renderScenarioDetail();

    fireEvent.scroll(screen.getByRole('heading', { name: 'Forehead Unwind' }), {
      nativeEvent: { contentOffset: { y: 400 } },
    });

    expect(screen.getAllByRole('heading', { name: 'Forehead Unwind' })).toHaveLength(2);
  });

  it.each([
    [true, 'lifetime'],
    [false, 'subscriber'],
  ] as const)('sets the lock on Start to %s for userType %s', async (isLocked, userType) => {
    await renderScenarioDetail({ userType });

    expect(screen.queryByHintText(LOCKED_HINT) !== null).toBe(isLocked);
  });
});
