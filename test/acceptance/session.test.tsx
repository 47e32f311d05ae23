import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/interactions';
import {
  advanceSession,
  COUNTDOWN_MS,
  FIRST_STEP_MS,
  renderSession,
} from '@test/support/sessionDriver';

it('check 5: covering the face for 3 s shows the prompt and stops the rep counter', async () => {
  const { faceTracker } = await renderSession();
  await advanceSession(COUNTDOWN_MS);

  faceTracker.setFaceVisible(false);
  await advanceSession(3000);
  expect(screen.getByText('Bring your face into the frame')).toBeVisible();

  await advanceSession(10_000);
  expect(screen.getByText('Rep 1 / 5')).toBeVisible();

  faceTracker.setFaceVisible(true);
  await advanceSession(500);
  expect(screen.queryByText('Bring your face into the frame')).toBeNull();

  await advanceSession(1500);
  expect(screen.getByText('Rep 2 / 5')).toBeVisible();
});

it('check 6: a tool step after a hands step shows the card and pauses until Continue', async () => {
  await renderSession({ settings: { method: 'tool' } });

  await advanceSession(FIRST_STEP_MS);
  expect(screen.getByText('Pick up your gua sha tool')).toBeVisible();

  await advanceSession(10_000);
  await pressButton('Continue');
  expect(screen.getByText('Get ready')).toBeVisible();

  await advanceSession(COUNTDOWN_MS);
  expect(screen.getByText('Rep 1 / 5')).toBeVisible();
});
