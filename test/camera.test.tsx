import { screen } from '@testing-library/react-native';

import { returnFromBackground, setAppState } from '@test/support/appState';
import { pressButton } from '@test/support/interactions';
import { openSession, renderSubscriberApp } from '@test/support/sessionDriver';

async function renderPermissionScreen(cameraPermission: 'undetermined' | 'denied') {
  const { camera } = await renderSubscriberApp({ cameraPermission });
  await openSession();
  return camera;
}

function findSessionScreen() {
  return screen.findByRole('button', { name: 'End session' });
}

describe('the first permission request', () => {
  it('explains camera use before the system prompt', async () => {
    const camera = await renderPermissionScreen('undetermined');

    expect(screen.getByText('Processed on this device')).toBeVisible();
    expect(screen.getByText('Nothing is recorded')).toBeVisible();
    expect(await camera.getPermission()).toBe('undetermined');
  });

  it('replaces Permission with the session when granted', async () => {
    await renderPermissionScreen('undetermined');

    await pressButton('Allow camera');

    expect(await findSessionScreen()).toBeVisible();
    expect(screen.queryByText('Allow camera', { includeHiddenElements: true })).toBeNull();
  });

  it('offers the settings without opening them when denied', async () => {
    const camera = await renderPermissionScreen('undetermined');
    const openSettings = jest.spyOn(camera, 'openSettings');
    camera.setPromptResult('denied');

    await pressButton('Allow camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(openSettings).not.toHaveBeenCalled();
  });
});

describe('a denied permission', () => {
  it('starts the session on return from the settings with access', async () => {
    const camera = await renderPermissionScreen('denied');

    await setAppState('background');
    camera.setPermission('granted');
    await setAppState('active');

    expect(await findSessionScreen()).toBeVisible();
  });

  it('stays on Permission on return from the settings without access', async () => {
    await renderPermissionScreen('denied');

    await returnFromBackground();

    expect(await screen.findByText('Camera access is off')).toBeVisible();
  });

  it('skips the settings when the system still prompts and the user grants access', async () => {
    const camera = await renderPermissionScreen('denied');
    const openSettings = jest.spyOn(camera, 'openSettings');
    camera.setPermission('undetermined');

    await pressButton('Open Settings');

    expect(await findSessionScreen()).toBeVisible();
    expect(openSettings).not.toHaveBeenCalled();
  });

  it('shows an error when the settings cannot be opened', async () => {
    const camera = await renderPermissionScreen('denied');
    jest.spyOn(camera, 'openSettings').mockRejectedValueOnce(new Error('No activity'));

    await pressButton('Open Settings');

    expect(await screen.findByText(/Open the Settings app/)).toBeVisible();
  });
});

describe('a device without face tracking', () => {
  beforeEach(async () => {
    await renderSubscriberApp({ trackerMode: 'unsupported', cameraPermission: 'undetermined' });
    await openSession();
  });

  it('shows the message instead of requesting permission', () => {
    expect(screen.getByText('Guided sessions need a device with face tracking')).toBeVisible();
    expect(screen.queryByText('Allow camera')).toBeNull();
  });

  it('returns to the routine preview on Close', async () => {
    await pressButton('Close');

    expect(screen.queryByText(/need a device with face tracking/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Start guided session' })).toBeVisible();
  });
});
