import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as sessionProgress from '@/hooks/useSessionProgress';
import { storedSettings } from '@/storage/settings';
import { setAppState } from '@test/support/appState';
import { pressButton } from '@test/support/interactions';
import {
  advanceSession,
  COUNTDOWN_MS,
  openSession,
  renderSession,
  renderSubscriberApp,
  skipSteps,
} from '@test/support/sessionDriver';

const POSITIONING_PROMPT = 'Prop your phone at eye level';

describe('face and camera', () => {
  it('starts after a face has been in view for 2 s', async () => {
    await renderSubscriberApp();
    await openSession();

    await advanceSession(1500);
    expect(screen.getByText(POSITIONING_PROMPT)).toBeVisible();

    await advanceSession(1000);
    expect(screen.queryByText(POSITIONING_PROMPT)).toBeNull();
  });

  it('does not start after a face was in view for 1 s', async () => {
    const { faceTracker } = await renderSubscriberApp();
    await openSession();

    await advanceSession(1000);
    faceTracker.setFaceVisible(false);
    await advanceSession(3000);

    expect(screen.getByText(POSITIONING_PROMPT)).toBeVisible();
  });

  it('keeps counting while the face is covered for less than 2 s', async () => {
    const { faceTracker } = await renderSession();
    await advanceSession(COUNTDOWN_MS - 1000);

    faceTracker.setFaceVisible(false);
    await advanceSession(1400);

    expect(screen.getByText('Rep 1 / 5')).toBeVisible();
  });

  it('holds its position through a camera failure and Retry', async () => {
    const { camera } = await renderSession();
    await skipSteps(1);
    await setAppState('background');
    camera.setMountFailure(true);
    await setAppState('active');
    expect(screen.getByRole('button', { name: 'End session' })).toBeVisible();

    camera.setMountFailure(false);
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Center forehead' })).toBeVisible();
  });
});

describe('controls', () => {
  it('stops the timer and the speech from Pause until Resume', async () => {
    const { speech } = await renderSession();

    await pressButton('Pause');
    await advanceSession(COUNTDOWN_MS);
    expect(speech.getActiveText()).toBeNull();

    await pressButton('Resume');
    await advanceSession(COUNTDOWN_MS);
    expect(screen.getByText('Rep 1 / 5')).toBeVisible();
  });

  it('toggles the pause on a press in the camera area', async () => {
    await renderSession();

    await userEvent.press(screen.getByTestId('camera-area'));
    await userEvent.press(screen.getByText('Paused'));

    expect(screen.queryByText('Paused')).toBeNull();
  });

  it('stays paused after returning to the foreground', async () => {
    await renderSession();

    await setAppState('inactive');
    await setAppState('active');

    expect(screen.getByText('Paused')).toBeVisible();
  });

  it('shows and announces the step after Skip and Previous', async () => {
    await renderSession();

    await skipSteps(2);
    await pressButton('Previous step');

    expect(screen.getByText('Facial care · 2 of 7')).toBeVisible();
    expect(jest.spyOn(AccessibilityInfo, 'announceForAccessibility')).toHaveBeenLastCalledWith(
      'Step 2 of 7: Center forehead. From between the brows, straight up.',
    );
  });

  it('continues on a press anywhere on the tool card', async () => {
    await renderSession({ settings: { method: 'tool' } });
    await skipSteps(1);

    await userEvent.press(screen.getByText('Light pressure, always with oil.'));

    expect(screen.getByText('Get ready')).toBeVisible();
  });

  it('shows the tool card when Previous returns to a hands step', async () => {
    await renderSession({ settings: { method: 'tool' } });
    await skipSteps(1);
    await pressButton('Continue');

    await pressButton('Previous step');

    expect(screen.getByText('Put down your tool — use fingertips now')).toBeVisible();
    expect(screen.getByRole('button', { name: 'End session' })).toBeVisible();
  });
});

describe('speech', () => {
  it('speaks and shows press and release', async () => {
    const { speech } = await renderSession();
    await skipSteps(4);

    await advanceSession(COUNTDOWN_MS);
    expect(screen.getByText('Press')).toBeVisible();
    expect(speech.getActiveText()).toBe('Press');

    await advanceSession(4000);
    expect(screen.getByText('Release')).toBeVisible();
    expect(speech.getActiveText()).toBe('Release');
  });

  it('speaks in the interface language, with acupoint names in kana', async () => {
    const { speech } = await renderSubscriberApp({ settings: { locale: 'ja' } });
    await pressButton(/^おでこのリラックスケア/);
    await pressButton('ガイドを開始');
    await advanceSession(3000);

    for (let index = 0; index < 5; index++) await pressButton('ステップをスキップ');

    expect(speech.getUtterances().at(-1)).toEqual({
      text: 'ヨウハクを押す。眉の中央の、少し上を軽く。',
      locale: 'ja',
    });
  });

  it('stops on mute, also for later steps', async () => {
    const { speech } = await renderSession();

    await pressButton('Mute voice');
    expect(speech.getActiveText()).toBeNull();

    await skipSteps(1);
    expect(speech.getActiveText()).toBeNull();
  });

  it('stores voiceCuesEnabled: false on mute', async () => {
    await renderSession();

    await pressButton('Mute voice');

    expect(await storedSettings.read()).toMatchObject({ voiceCuesEnabled: false });
  });
});

it('renders the screen once per rep', async () => {
  await renderSession();
  await advanceSession(COUNTDOWN_MS);
  const renderSpy = jest.spyOn(sessionProgress, 'useSessionProgress');

  for (let elapsedMs = 0; elapsedMs < 6000; elapsedMs += 250) await advanceSession(250);

  expect(screen.getByText('Rep 3 / 5')).toBeVisible();
  expect(renderSpy).toHaveBeenCalledTimes(2);
});

it('continues after the store revokes the subscription', async () => {
  const { billing } = await renderSession();

  billing.setRecords([]);
  act(() => billing.emitEntitlementsChanged());
  await advanceSession(COUNTDOWN_MS);

  expect(screen.getByText('Rep 1 / 5')).toBeVisible();
});
