import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { readSessionLogs } from '@/storage/sessionLogs';
import { setAppState } from '@test/support/appState';
import { pressHardwareBack } from '@test/support/backHandler';
import { pressButton } from '@test/support/interactions';
import {
  advanceSession,
  COUNTDOWN_MS,
  endSession,
  finishSession,
  FIRST_STEP_MS,
  openSession,
  renderSession,
  renderSubscriberApp,
  skipSteps,
} from '@test/support/sessionDriver';
import { failNextStorageWrite } from '@test/support/storageFailures';
import { installFakeWakeLock, isWakeLockHeld } from '@test/support/wakeLock';

jest.mock('expo-keep-awake');

function getResources({ camera, faceTracker, speech }: Awaited<ReturnType<typeof renderSession>>) {
  return {
    camera: camera.isPreviewMounted(),
    tracker: faceTracker.isRunning(),
    wakeLock: isWakeLockHeld(),
    speech: speech.getActiveText(),
  };
}

beforeEach(installFakeWakeLock);

describe('end confirmation', () => {
  it('stops the timer while it is open', async () => {
    await renderSession();

    await pressButton('End session');
    await advanceSession(COUNTDOWN_MS);
    await pressButton('Keep going');
    await advanceSession(COUNTDOWN_MS);

    expect(screen.getByText('Rep 1 / 5')).toBeVisible();
  });

  it('opens on the back button, and closes on a second press', async () => {
    await renderSession();

    await pressHardwareBack();
    expect(screen.getByText('End this session?')).toBeVisible();

    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('is omitted before the session starts', async () => {
    await renderSubscriberApp();
    await openSession();

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Start guided session' })).toBeVisible();
  });
});

describe('log', () => {
  it('is not written without a completed step', async () => {
    await renderSession();

    await skipSteps(1);
    await endSession();

    expect(screen.getByRole('button', { name: 'Start guided session' })).toBeVisible();
    expect(await readSessionLogs()).toEqual([]);
  });

  it('is reported as not saved after every step is skipped', async () => {
    await renderSession();

    await skipSteps(7);

    expect(screen.getByText('You skipped every step, so nothing was saved.')).toBeVisible();
    expect(await readSessionLogs()).toEqual([]);
  });

  it('is written after the first step and updated after later steps', async () => {
    await renderSession();

    await advanceSession(FIRST_STEP_MS);
    const [firstLog] = await readSessionLogs();
    expect(firstLog).toMatchObject({ stepsCompleted: 1, stepsTotal: 7, activeSeconds: 21 });

    await advanceSession(COUNTDOWN_MS + 8 * 3000);
    const logs = await readSessionLogs();
    expect(logs).toMatchObject([{ id: firstLog?.id, stepsCompleted: 2, completed: false }]);
    expect(logs[0]?.endedAt).not.toBe(firstLog?.endedAt);
  });

  it('keeps the time of the pause as endedAt when the session is ended days later', async () => {
    await renderSession();
    await advanceSession(FIRST_STEP_MS);
    await advanceSession(COUNTDOWN_MS);
    await setAppState('background');
    const pausedAt = dayjs();

    jest.setSystemTime(pausedAt.add(3, 'day').toDate());
    await setAppState('active');
    await endSession();

    expect(await readSessionLogs()).toMatchObject([{ endedAt: pausedAt.toISOString() }]);
  });

  it('measures activeSeconds independently of a clock change', async () => {
    await renderSession();

    jest.setSystemTime(dayjs().subtract(1, 'hour').toDate());
    await advanceSession(FIRST_STEP_MS);

    expect(await readSessionLogs()).toMatchObject([{ stepsCompleted: 1, activeSeconds: 21 }]);
  });

  it('recovers from a failed write when the session ends early', async () => {
    await renderSession();
    failNextStorageWrite();
    await advanceSession(FIRST_STEP_MS);

    await endSession();

    expect(screen.getByText('Session ended early')).toBeVisible();
    expect(await readSessionLogs()).toMatchObject([{ stepsCompleted: 1, completed: false }]);
  });

  it('reports a failure of the last write', async () => {
    await renderSession();
    await advanceSession(FIRST_STEP_MS);
    await readSessionLogs();

    failNextStorageWrite();
    await endSession();

    expect(screen.getByText(/Couldn’t save to this phone/)).toBeVisible();
  });

  it('has completed: true after the last step', async () => {
    await renderSession();

    await skipSteps(6);
    await advanceSession(COUNTDOWN_MS + 3 * 6000);

    expect(screen.getByText('Session complete')).toBeVisible();
    expect(await readSessionLogs()).toMatchObject([{ stepsCompleted: 1, completed: true }]);
  });
});

describe('resources', () => {
  const RELEASED = { camera: false, tracker: false, wakeLock: false, speech: null };

  it.each([
    ['an early end', endSession],
    ['skipping every step', () => skipSteps(7)],
    ['leaving the foreground', () => setAppState('background')],
    ['an unmount', () => screen.unmountAsync()],
  ])('are released after %s', async (_description, leaveSession) => {
    const fakes = await renderSession();
    expect(Object.values(getResources(fakes)).every(Boolean)).toBe(true);

    await leaveSession();

    expect(getResources(fakes)).toEqual(RELEASED);
  });

  it('are released after the finish, without interrupting the finish cue', async () => {
    const fakes = await renderSession();

    await finishSession();

    expect(getResources(fakes)).toEqual({
      ...RELEASED,
      speech: 'Session complete. Take a slow breath.',
    });
  });
});
