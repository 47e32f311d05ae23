import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { storedEntitlementCache } from '@/storage/entitlementCache';
import { createPurchaseRecord } from '@dev/billing.fake';
import { renderApp } from '@test/renderApp';
import { setAppState } from '@test/support/appState';
import { advanceTime, openTab, pressButton, pressConcurrently } from '@test/support/interactions';
import { installFakeNetwork, setNetworkConnected } from '@test/support/network';
import { openSession } from '@test/support/sessionDriver';
import {
  PAYWALL_HEADLINE,
  seedEntitlementCache,
  SUBSCRIBE_YEARLY_LABEL,
} from '@test/support/subscriptionDriver';

const EXPIRY_DELAY_MS = 5000;

function querySessionScreen() {
  return screen.queryByRole('button', { name: 'End session' });
}

async function renderWithExpiringSubscription() {
  const expiresAt = dayjs().add(EXPIRY_DELAY_MS, 'millisecond').toISOString();
  await seedEntitlementCache([{ ...createPurchaseRecord('monthly'), expiresAt }], 1);
  return renderApp({ billingMode: 'unavailable', cameraPermission: 'granted' });
}

beforeEach(installFakeNetwork);

describe('starting a session', () => {
  it.each([
    [
      'entitlement before support',
      { userType: 'expired', trackerMode: 'unsupported' },
      PAYWALL_HEADLINE,
    ],
    [
      'support before permission',
      { userType: 'subscriber', trackerMode: 'unsupported' },
      'Guided sessions need a device with face tracking',
    ],
    ['permission last', { userType: 'retained' }, 'Allow camera'],
  ] as const)('checks %s', async (_description, options, expectedText) => {
    await renderApp(options);
    await openSession();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refreshes first, so a refunded subscription opens the Paywall', async () => {
    const { billing } = await renderApp({ userType: 'subscriber' });
    billing.setRecords([]);
    await openSession();
    expect(screen.getByText(PAYWALL_HEADLINE)).toBeVisible();
  });

  it('starts from a valid cache after 2 s when the store is slow', async () => {
    const { billing } = await renderApp({ userType: 'subscriber', cameraPermission: 'granted' });
    billing.setMode('slow');
    await openSession();
    expect(querySessionScreen()).toBeNull();
    await advanceTime(2000);
    expect(querySessionScreen()).toBeVisible();
  });

  it('does not navigate after the user has left the screen', async () => {
    await renderApp({ billingMode: 'slow' });
    await openSession();
    await pressButton('Back');
    await advanceTime(2000);
    expect(screen.queryByText(PAYWALL_HEADLINE)).toBeNull();
  });

  it('opens one screen on a double press', async () => {
    await renderApp();
    await pressButton(/Jaw Unwind/);
    await pressConcurrently(['Start guided session', 'Start guided session']);
    expect(screen.getAllByText(PAYWALL_HEADLINE, { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('entitlement cache', () => {
  it('grants access on the next launch while the store is unavailable', async () => {
    await renderApp({ userType: 'subscriber' });
    await screen.unmountAsync();
    await renderApp({ billingMode: 'unavailable', cameraPermission: 'granted' });
    await openSession();
    expect(querySessionScreen()).toBeVisible();
  });

  it.each([
    ['malformed', () => AsyncStorage.setItem('entitlements', '{"version":1,')],
    [
      'unreadable',
      () =>
        jest.spyOn(storedEntitlementCache, 'read').mockRejectedValueOnce(new Error('Read failed')),
    ],
  ])('is rebuilt from the store when it is %s', async (_description, corruptCache) => {
    await corruptCache();
    await renderApp({ userType: 'lifetime' });
    expect(await storedEntitlementCache.read()).toMatchObject({
      records: [{ source: 'lifetime' }],
    });
  });

  it.each([
    ['foreground', () => setAppState('background'), () => setAppState('active')],
    ['reconnection', () => setNetworkConnected(false), () => setNetworkConnected(true)],
  ])('is refreshed on %s', async (_description, prepareTrigger, fireTrigger) => {
    const { billing } = await renderApp({ userType: 'subscriber' });
    await prepareTrigger();
    billing.setRecords([]);
    await fireTrigger();
    expect(await storedEntitlementCache.read()).toMatchObject({ records: [] });
  });

  it('is refreshed on a store event', async () => {
    const { billing } = await renderApp({ userType: 'subscriber' });
    billing.setRecords([]);
    billing.emitEntitlementsChanged();
    await advanceTime(0);
    expect(await storedEntitlementCache.read()).toMatchObject({ records: [] });
  });
});

describe('stale cache', () => {
  async function renderConfirmation(userType: 'subscriber' | 'expired') {
    await seedEntitlementCache([createPurchaseRecord('yearly')], 8);
    const { billing } = await renderApp({ userType, billingMode: 'unavailable' });
    await openSession();
    return billing;
  }

  it('asks for confirmation instead of offering a purchase', async () => {
    await renderConfirmation('subscriber');
    expect(screen.getByRole('heading', { name: 'Confirm your purchase' })).toBeVisible();
    expect(screen.queryByText(PAYWALL_HEADLINE)).toBeNull();
  });

  it.each([
    ['subscriber', 'unavailable', 'Store unavailable, try again'],
    ['subscriber', 'ok', 'Continue'],
    ['expired', 'ok', SUBSCRIBE_YEARLY_LABEL],
  ] as const)(
    'after Retry with userType %s and mode %s, shows "%s"',
    async (userType, mode, expectedText) => {
      const billing = await renderConfirmation(userType);
      billing.setMode(mode);
      await pressButton('Retry');
      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );
});

describe('subscription expiry', () => {
  it('does not interrupt a running session', async () => {
    await renderWithExpiringSubscription();
    await openSession();
    await advanceTime(EXPIRY_DELAY_MS);
    expect(querySessionScreen()).toBeVisible();
  });

  it('applies at the next start even when no timer has fired', async () => {
    await renderWithExpiringSubscription();
    jest.setSystemTime(Date.now() + EXPIRY_DELAY_MS);
    await openSession();
    expect(screen.getByRole('heading', { name: 'Confirm your purchase' })).toBeVisible();
  });

  it('updates a visible screen while the store is unavailable', async () => {
    await renderWithExpiringSubscription();
    await openTab('Profile');
    expect(screen.getByText('Guided · Monthly')).toBeVisible();
    await advanceTime(EXPIRY_DELAY_MS);
    expect(screen.queryByText('Guided · Monthly')).toBeNull();
  });

  it('queries the store for a renewal', async () => {
    const { billing } = await renderWithExpiringSubscription();
    const renewedRecords = [createPurchaseRecord('monthly')];
    billing.setMode('ok');
    billing.setRecords(renewedRecords);
    await advanceTime(EXPIRY_DELAY_MS);
    expect(await storedEntitlementCache.read()).toMatchObject({ records: renewedRecords });
  });
});
