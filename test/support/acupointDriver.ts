import { fireEvent, screen } from '@testing-library/react-native';

import type { AcupointId } from '@/content/acupointIds';
import { storedFavorites } from '@/storage/favorites';

import { createFavorites } from './factories';
import { advanceTime, openTab, pressButton, pressControl } from './interactions';

/** Stores `acupointIds` as favorites, oldest first. */
export async function seedFavorites(acupointIds: readonly AcupointId[]) {
  await storedFavorites.update(() => createFavorites(...acupointIds));
}

export async function readFavoriteIds() {
  return (await storedFavorites.read()).map(({ acupointId }) => acupointId);
}

/** Returns the codes in the visible rows of Explore or Favorites, from top to bottom. */
export function getRowCodes() {
  return screen.queryAllByText(/^[A-Z-]+\d+$/).map(({ props }) => String(props.children));
}

export async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(0);
}

export async function openAcupoint(acupointId: AcupointId) {
  await openTab('Acupoints');
  await pressControl('radio', 'Explore');
  await enterQuery(acupointId);
  await pressButton(new RegExp(`, ${acupointId}, `));
}

export async function openMap() {
  await openTab('Acupoints');
  await pressControl('radio', 'Map');
}
