import { fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { createPurchaseRecord } from '@dev/billing.fake';
import { renderApp } from '@test/renderApp';
import {
  getRowCodes,
  openAcupoint,
  readFavoriteIds,
  seedFavorites,
} from '@test/support/acupointDriver';
import { openTab, pressButton, pressConcurrently } from '@test/support/interactions';
import { failNextStorageWrite } from '@test/support/storageFailures';
import { seedEntitlementCache } from '@test/support/subscriptionDriver';

const ADD_LABELS = ['Chengjiang', 'Chengqi', 'Cuanzhu', 'Daying', 'Dicang'].map(
  (name) => `Add ${name} to favorites`,
);

describe('adding favorites', () => {
  it('leads from the empty state to Explore', async () => {
    await renderApp();
    await openTab('Favorites');
    expect(screen.getByText('Tap the heart on any acupoint to save it here.')).toBeOnTheScreen();

    await pressButton('Explore acupoints');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it.each([
    ['free', ['CV24', 'ST1', 'BL2']],
    ['lifetime', ['CV24', 'ST1', 'BL2', 'ST5', 'ST4']],
  ] as const)('applies concurrent presses of a %s user in order', async (userType, expectedIds) => {
    await renderApp({ userType });
    await openTab('Acupoints');
    await pressConcurrently(ADD_LABELS);

    expect(await readFavoriteIds()).toEqual(expectedIds);
    expect(await screen.findAllByLabelText(/^Remove .* from favorites$/)).toHaveLength(
      expectedIds.length,
    );
  });

  it('reports a failed write and leaves the point unsaved', async () => {
    await renderApp();
    await openTab('Acupoints');
    failNextStorageWrite();
    await pressButton('Add Cuanzhu to favorites');

    expect(screen.getByText(en.common.saveFailed)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add Cuanzhu to favorites')).toBeOnTheScreen();
  });
});

describe('removing favorites', () => {
  it('removes a favorite with the swipe action', async () => {
    await seedFavorites(['LI20']);
    await renderApp();
    await openTab('Favorites');
    fireEvent.press(screen.getByText('Remove', { includeHiddenElements: true }));

    expect(await screen.findByText('Yingxiang removed')).toBeOnTheScreen();
    expect(await readFavoriteIds()).toEqual([]);
  });

  it('keeps Undo after a double press on a heart', async () => {
    await seedFavorites(['BL2']);
    await renderApp();
    await openTab('Favorites');
    const label = 'Remove Cuanzhu from favorites';

    await pressConcurrently([label, label]);
    await pressButton('Undo');

    expect(await readFavoriteIds()).toEqual(['BL2']);
  });

  it('rejects Undo after another favorite has reached the limit', async () => {
    await seedFavorites(['CV24', 'ST1', 'BL2']);
    await renderApp();
    await openTab('Acupoints');
    await pressButton('Remove Cuanzhu from favorites');
    await pressButton('Add Daying to favorites');
    await pressButton('Undo');

    expect(screen.getByText('Free limit of 3 favorites reached')).toBeOnTheScreen();
    expect(await readFavoriteIds()).toEqual(['CV24', 'ST1', 'ST5']);
  });
});

describe('favorites above the limit', () => {
  beforeEach(async () => {
    await seedFavorites(['CV24', 'ST1', 'BL2', 'ST5']);
    await renderApp();
  });

  it('are restored at their position by Undo', async () => {
    await openTab('Favorites');
    await pressButton('Remove Cuanzhu from favorites');
    expect(getRowCodes()).toEqual(['ST5', 'ST1', 'CV24']);

    await pressButton('Undo');

    expect(getRowCodes()).toEqual(['ST5', 'BL2', 'ST1', 'CV24']);
  });

  it('block additions until 2 remain', async () => {
    await openTab('Acupoints');
    await pressButton('Remove Daying from favorites');
    await pressButton('Add Dicang to favorites');
    await pressButton('Not now');
    await pressButton('Remove Cuanzhu from favorites');
    await pressButton('Add Dicang to favorites');

    expect(await readFavoriteIds()).toEqual(['CV24', 'ST1', 'ST4']);
  });

  it('are counted by the limit sheet of Acupoint Detail, which leads to Favorites', async () => {
    await openAcupoint('LI20');
    await pressButton('Add Yingxiang to favorites');
    expect(screen.getByText(/^Remove 2 to make room/)).toBeOnTheScreen();

    await pressButton('Manage favorites');

    expect(screen.getByText(/^All your favorites are kept/)).toBeOnTheScreen();
  });
});

describe('a lifetime owner with a stale cache', () => {
  async function renderWithStaleCache() {
    await seedFavorites(['CV24', 'ST1', 'BL2', 'ST5']);
    await seedEntitlementCache([createPurchaseRecord('lifetime')], 8);
    return renderApp({ userType: 'lifetime', billingMode: 'unavailable' });
  }

  it('is asked for confirmation in Favorites', async () => {
    await renderWithStaleCache();

    await openTab('Favorites');

    expect(screen.getByText('Confirm your purchase')).toBeOnTheScreen();
  });

  it('can add a favorite after Retry', async () => {
    const { billing } = await renderWithStaleCache();
    await openTab('Acupoints');
    await pressButton('Add Dicang to favorites');

    billing.setMode('ok');
    await pressButton('Retry');
    await pressButton('Add Dicang to favorites');

    expect(await readFavoriteIds()).toEqual(['CV24', 'ST1', 'BL2', 'ST5', 'ST4']);
  });
});
