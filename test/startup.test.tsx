import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { storedSettings } from '@/storage/settings';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/support/interactions';
import { failNextStorageWrite } from '@test/support/storageFailures';

describe('first launch', () => {
  beforeEach(() => renderApp({ settings: { disclaimerAccepted: false } }));

  it('shows the disclaimer before the tabs', () => {
    expect(screen.getByText('Self-care, not medical advice')).toBeVisible();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('shows the four tabs after the disclaimer is accepted', async () => {
    await pressButton('I understand');

    expect(screen.getAllByRole('tab')).toHaveLength(4);
  });

  it('stores the acceptance', async () => {
    await pressButton('I understand');

    expect(await storedSettings.read()).toMatchObject({ disclaimerAccepted: true });
  });

  it('reports a failed write without blocking the app', async () => {
    failNextStorageWrite();

    await pressButton('I understand');

    expect(screen.getByText(/Couldn’t save to this phone/)).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Routines' })).toBeVisible();
  });
});

describe('a failed storage read', () => {
  beforeEach(async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database is locked'));
    await renderApp();
  });

  it('shows the storage failure screen', () => {
    expect(screen.getByText('Couldn’t open your data')).toBeVisible();
  });

  it('opens the app after a successful retry', async () => {
    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Routines' })).toBeVisible();
  });
});

describe('language', () => {
  it.each([
    ['zh-Hant-TW', '跟练'],
    ['ja-JP', 'コース'],
  ])('follows the device language %s', async (deviceLanguage, expectedLabel) => {
    await renderApp({ deviceLanguage });

    expect(screen.getByRole('tab', { name: expectedLabel })).toBeVisible();
  });

  it('prefers the selected locale to the device language', async () => {
    await renderApp({ deviceLanguage: 'ja-JP', settings: { locale: 'en' } });

    expect(screen.getByRole('tab', { name: 'Routines' })).toBeVisible();
  });
});
