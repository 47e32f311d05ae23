import { screen } from '@testing-library/react-native';

import { storedFavorites } from '@/storage/favorites';
import { createPurchaseRecord } from '@dev/billing.fake';

import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { seedEntitlementCache } from './subscriptionFixtures';

const ADD_LABEL = 'Add Dicang to favorites';
const FAVORITE_IDS = ['CV24', 'ST1', 'BL2', 'ST5'] as const;

async function renderWithStaleCache() {
  const createdAt = new Date().toISOString();
  await storedFavorites.update(() => FAVORITE_IDS.map((acupointId) => ({ acupointId, createdAt })));
  await seedEntitlementCache([createPurchaseRecord('lifetime')], 8);
  return renderApp({ userType: 'lifetime', billingMode: 'unavailable' });
}

describe('a lifetime owner with a stale cache', () => {
  it('is asked for confirmation in Favorites', async () => {
    await renderWithStaleCache();
    await openTab('Favorites');
    expect(screen.getByText('Confirm your purchase')).toBeOnTheScreen();
  });

  it('can add a favorite after Retry', async () => {
    const { billing } = await renderWithStaleCache();
    await openTab('Acupoints');
    await pressButton(ADD_LABEL);
    billing.setMode('ok');
    await pressButton('Retry');
    await pressButton(ADD_LABEL);
    expect(await storedFavorites.read()).toHaveLength(FAVORITE_IDS.length + 1);
  });
});
