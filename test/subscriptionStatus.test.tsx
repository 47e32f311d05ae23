import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { EntitlementRecord } from '@/domain/entitlementRecord';
import { createPurchaseRecord } from '@dev/billing.fake';
import { advanceTime, pressButton } from '@test/support/interactions';
import { installFixedClock, renderProfile } from '@test/support/profileDriver';
import { seedEntitlementCache, SUBSCRIBE_YEARLY_LABEL } from '@test/support/subscriptionDriver';

const expiresAt = new Date(2099, 0, 2).toISOString();
const yearly = { ...createPurchaseRecord('yearly'), expiresAt };
const monthlyWithoutExpiry = { ...createPurchaseRecord('monthly'), expiresAt: null };
const lifetime = createPurchaseRecord('lifetime');
const retained = {
  source: 'retained',
  expiresAt: null,
  guided: false,
  unlimitedFavorites: false,
} as const;

// seedEntitlementCache dates the cache before renderProfile sets the clock.
beforeEach(installFixedClock);

describe('SubscriptionStatusCard', () => {
  it.each<[string, EntitlementRecord[], string[], string[]]>([
    ['free', [], ['Free plan'], ['Subscribe']],
    ['yearly', [yearly], ['Guided · Yearly', 'Active until Jan 2, 2099'], ['Manage']],
    [
      'monthly without expiresAt',
      [monthlyWithoutExpiry],
      ['Guided · Monthly', 'Active'],
      ['Manage'],
    ],
    ['lifetime', [lifetime], ['Lifetime Plus', 'Full map and unlimited favorites'], ['Subscribe']],
    ['lifetime and yearly', [lifetime, yearly], ['Lifetime Plus', 'Guided · Yearly'], ['Manage']],
    ['retained map', [retained], ['Retained access', 'Full map'], ['Subscribe']],
    [
      'retained guided',
      [{ ...retained, guided: true, expiresAt }],
      ['Guided routines and full map', 'Active until Jan 2, 2099'],
      [],
    ],
  ])(
    'shows the status and actions for %s',
    async (_description, records, expectedTexts, expectedActions) => {
      await seedEntitlementCache(records, 0);
      await renderProfile({ billingMode: 'unavailable' });

      expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
      const actions = ['Manage', 'Subscribe'].filter((name) =>
        screen.queryByRole('button', { name }),
      );
      expect(actions).toEqual(expectedActions);
    },
  );

  it('leads from a stale cache to the confirmation', async () => {
    await seedEntitlementCache([lifetime], 8);
    await renderProfile({ billingMode: 'unavailable' });
    await pressButton('Confirm');
    expect(screen.getByRole('heading', { name: 'Confirm your purchase' })).toBeVisible();
  });

  it('shows a new subscription after Done on the Paywall', async () => {
    await renderProfile();
    await pressButton('Subscribe');
    await pressButton(SUBSCRIBE_YEARLY_LABEL);
    await pressButton('Done');
    expect(screen.getByText('Guided · Yearly')).toBeVisible();
  });

  it("opens the subscription page of the platform's store on Manage", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
    await renderProfile({ userType: 'subscriber' });
    await pressButton('Manage');
    const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  it('reports a store page that fails to open', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
    await renderProfile({ userType: 'subscriber' });
    await pressButton('Manage');
    expect(screen.getByText(/Couldn’t open the store/)).toBeOnTheScreen();
  });
});

describe('RestorePurchasesRow', () => {
  it.each([
    ['Purchases restored', { userType: 'lifetime' }],
    ['Nothing to restore', { userType: 'free' }],
    ['Store unavailable, try again', { billingMode: 'unavailable' }],
  ] as const)('reports "%s" for %j', async (expectedTitle, options) => {
    await renderProfile(options);
    await pressButton(/Restore purchases/);
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it('is busy during a slow restore until Cancel', async () => {
    await renderProfile({ billingMode: 'slow' });
    await pressButton(/Restore purchases/);
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: /Restore purchases/ })).toBeBusy();
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: /Restore purchases/ })).not.toBeBusy();
  });
});
