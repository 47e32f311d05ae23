import * as v from 'valibot';

import { ACUPOINT_IDS, type AcupointId } from '@/content/acupointIds';

import { timestampSchema } from './timestamp';

/** Applies to every user without the `unlimitedFavorites` entitlement, subscribers included. */
export const FAVORITE_LIMIT = 3;

export const favoriteSchema = v.object({
  acupointId: v.picklist(ACUPOINT_IDS),
  createdAt: timestampSchema,
});

export type Favorite = v.InferOutput<typeof favoriteSchema>;

export class FavoriteLimitError extends Error {
  constructor(acupointId: AcupointId) {
    super(`Cannot add ${acupointId}: the limit of ${FAVORITE_LIMIT} favorites is reached`);
    this.name = 'FavoriteLimitError';
  }
}

export function hasFavorite(favorites: readonly Favorite[], acupointId: AcupointId): boolean {
  return favorites.some((favorite) => favorite.acupointId === acupointId);
}

export function canAddFavorite(favorites: readonly Favorite[], isUnlimited: boolean): boolean {
  return isUnlimited || favorites.length < FAVORITE_LIMIT;
}

/** Appends `favorite` unless its acupoint is present. Throws FavoriteLimitError at the limit. */
export function addFavorite(
  favorites: readonly Favorite[],
  favorite: Favorite,
  isUnlimited: boolean,
): Favorite[] {
  if (hasFavorite(favorites, favorite.acupointId)) return [...favorites];
  if (!canAddFavorite(favorites, isUnlimited)) throw new FavoriteLimitError(favorite.acupointId);
  return [...favorites, favorite];
}

export function removeFavorite(favorites: readonly Favorite[], acupointId: AcupointId): Favorite[] {
  return favorites.filter((favorite) => favorite.acupointId !== acupointId);
}

export interface FavoriteRemoval {
  readonly favorite: Favorite;
  readonly previousFavorites: readonly Favorite[];
}

/**
 * Reverts `removal`. The result may exceed the limit only if it is a subset of
 * `removal.previousFavorites`; otherwise the rules of `addFavorite` apply.
 */
export function restoreFavorite(
  favorites: readonly Favorite[],
  removal: FavoriteRemoval,
  isUnlimited: boolean,
): Favorite[] {
  const isSubset = favorites.every(({ acupointId }) =>
    hasFavorite(removal.previousFavorites, acupointId),
  );
  return addFavorite(favorites, removal.favorite, isUnlimited || isSubset);
}

/** Returns a copy of `favorites` in descending order of `createdAt`. */
export function sortFavoritesNewestFirst(favorites: readonly Favorite[]): Favorite[] {
  return [...favorites].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
