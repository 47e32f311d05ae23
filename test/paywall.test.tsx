import { act, screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '@/config/products';
import { createPurchaseRecord, SLOW_BILLING_DELAY_MS } from '@dev/billing.fake';
import { renderApp, type RenderAppOptions } from '@test/renderApp';
import { openMap } from '@test/support/acupointDriver';
import { returnFromBackground } from '@test/support/appState';
import {
  advanceTime,
  pressButton,
  pressConcurrently,
  pressControl,
} from '@test/support/interactions';
import { installFakeNetwork, setNetworkConnected } from '@test/support/network';
import { openSession } from '@test/support/sessionDriver';
import { failNextStorageWrite } from '@test/support/storageFailures';
import { PAYWALL_HEADLINE, SUBSCRIBE_YEARLY_LABEL } from '@test/support/subscriptionDriver';

const SUCCESS_TITLE = 'You’re subscribed';
const UNAVAILABLE_TITLE = 'Store unavailable, try again';

async function renderPaywall(options?: RenderAppOptions) {
  const fakes = await renderApp({ cameraPermission: 'granted', ...options });
  await openSession();
  await advanceTime(0);
  return fakes;
}

beforeEach(installFakeNetwork);

describe('offer', () => {
  it('tells a lifetime owner that subscribing adds only guided routines', async () => {
    await renderPaywall({ userType: 'lifetime' });
    expect(screen.getByText('Subscribing adds only the guided routines.')).toBeVisible();
  });

  it('replaces the trial link with a warning when tracking is unsupported', async () => {
    await renderPaywall({ trackerMode: 'unsupported' });
    expect(screen.getByText('This phone can’t track faces')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Try face tracking/ })).toBeNull();
  });

  it('opens the camera from the trial link without a purchase', async () => {
    const { camera } = await renderPaywall();
    await pressButton('Try face tracking free on Yintang');
    expect(camera.isPreviewMounted()).toBe(true);
  });

  it.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'Camera and face data'],
  ])('opens %s in the app', async (linkLabel, sectionTitle) => {
    await renderPaywall();
    await pressButton(linkLabel);
    expect(screen.getByRole('heading', { name: sectionTitle })).toBeVisible();
  });

  it('closes on Cancel while prices are loading', async () => {
    await renderPaywall({ billingMode: 'slow' });
    await advanceTime(2000);
    expect(screen.getByText('Loading prices…')).toBeVisible();
    await pressButton('Cancel');
    expect(screen.queryByText(PAYWALL_HEADLINE)).toBeNull();
  });

  it('loads prices on Retry after the store was unavailable', async () => {
    const { billing } = await renderPaywall({ billingMode: 'unavailable' });
    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeVisible();
    billing.setMode('ok');
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY_LABEL })).toBeEnabled();
  });

  it('is unavailable while offline and recovers on reconnection', async () => {
    await renderPaywall();
    await setNetworkConnected(false);
    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeVisible();
    await setNetworkConnected(true);
    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY_LABEL })).toBeEnabled();
  });

  it('clears the failure of an offline request on reconnection', async () => {
    const { billing } = await renderPaywall({ billingMode: 'unavailable' });
    await setNetworkConnected(false);
    await pressButton('Restore purchases');
    billing.setMode('ok');
    await setNetworkConnected(true);
    await screen.findByRole('button', { name: SUBSCRIBE_YEARLY_LABEL });
    expect(screen.queryByText(UNAVAILABLE_TITLE)).toBeNull();
  });

  it('offers no purchase once a slow store reports an active subscription', async () => {
    await renderPaywall({ userType: 'subscriber', billingMode: 'slow' });
    await advanceTime(2 * SLOW_BILLING_DELAY_MS);
    expect(screen.getByText('You’re all set')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const purchase = jest.spyOn((await renderPaywall()).billing, 'purchase');
    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe for $4.99 a month');
    expect(purchase).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
  });

  it('replaces the Paywall with the destination on Continue', async () => {
    await renderPaywall();
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'End session' })).toBeVisible();
    expect(screen.queryByText(SUCCESS_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  it('continues to the acupoint of a locked map card', async () => {
    await renderApp();
    await openMap();
    await pressButton(/BL2, locked/);
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: /Cuanzhu/ })).toBeVisible();
  });

  it('buys once on a double press', async () => {
    const purchase = jest.spyOn((await renderPaywall()).billing, 'purchase');
    await pressConcurrently([SUBSCRIBE_YEARLY_LABEL, SUBSCRIBE_YEARLY_LABEL]);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['declined', /Payment declined/],
    ['pending', /Waiting for approval/],
    ['unavailable', /Store unavailable, try again/],
  ] as const)('reports code %s and keeps Subscribe enabled', async (mode, expectedText) => {
    const { billing } = await renderPaywall();
    billing.setMode(mode);
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY_LABEL })).toBeEnabled();
  });

  it('reports nothing for code cancelled', async () => {
    await renderPaywall({ billingMode: 'cancelled' });
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY_LABEL })).toBeEnabled();
  });

  it('grants access when a pending purchase is approved', async () => {
    const { billing } = await renderPaywall({ billingMode: 'pending' });
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    await act(billing.approvePendingPurchase);
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
  });

  it('grants access when the cache write and the following query both fail', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'getActiveEntitlements').mockRejectedValue(new Error('Query failed'));
    failNextStorageWrite();
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    expect(screen.getByText(SUCCESS_TITLE)).toBeVisible();
  });

  it('ignores the answer to a query that started before the purchase', async () => {
    const { billing } = await renderPaywall();
    billing.setMode('slow');
    await returnFromBackground();
    billing.setMode('ok');
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    await advanceTime(SLOW_BILLING_DELAY_MS);
    expect(screen.getByText(SUCCESS_TITLE)).toBeVisible();
  });
});

describe('slow purchase', () => {
  async function cancelSlowPurchase() {
    const { billing } = await renderPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    billing.setMode('slow');
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    await advanceTime(1000);
    await pressButton('Cancel');
    return purchase;
  }

  it('grants access when it completes after Cancel', async () => {
    await cancelSlowPurchase();
    await advanceTime(SLOW_BILLING_DELAY_MS);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  });

  it('grants access when it completes after the Paywall has closed', async () => {
    await cancelSlowPurchase();
    await pressButton('Close');
    await advanceTime(SLOW_BILLING_DELAY_MS);
    await pressButton(/Start guided session/);
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'End session' })).toBeVisible();
  });

  it('is not repeated by Subscribe after Cancel', async () => {
    const purchase = await cancelSlowPurchase();
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  it('continues to the destination after restoring a subscription', async () => {
    const { billing } = await renderPaywall();
    billing.setRecords([createPurchaseRecord('monthly')]);
    await pressButton('Restore purchases');
    expect(screen.getByRole('heading', { name: 'Purchases restored' })).toBeVisible();
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'End session' })).toBeVisible();
  });

  it('keeps the offer when the restored purchase does not unlock the destination', async () => {
    const { billing } = await renderPaywall();
    billing.setRecords([createPurchaseRecord('lifetime')]);
    await pressButton('Restore purchases');
    expect(screen.getByText('Purchases restored')).toBeVisible();
    expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY_LABEL })).toBeEnabled();
  });

  it('explains store accounts when there is nothing to restore', async () => {
    await renderPaywall();
    await pressButton('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(/between iPhone and Android/);
  });
});
