import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/interactions';
import { openSession, renderSubscriberApp } from '@test/support/sessionDriver';

it('check 4: a subscriber with the camera denied gets Permission, which opens the settings', async () => {
  const { camera } = await renderSubscriberApp({ cameraPermission: 'denied' });
  const openSettings = jest.spyOn(camera, 'openSettings');

  await openSession();
  expect(await screen.findByText('Camera access is off')).toBeVisible();
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(camera.isPreviewMounted()).toBe(false);
});
