import { queryOptions, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import type { AcupointId } from '@/content/acupointIds';
import { type Favorite, hasFavorite } from '@/domain/favorites';
import { storedFavorites } from '@/storage/favorites';

export const favoritesQuery = queryOptions({
  queryKey: ['favorites'],
  queryFn: storedFavorites.read,
});

export function useFavorites(): readonly Favorite[] {
  return useSuspenseQuery(favoritesQuery).data;
}

/** Re-renders the caller only when the result for `acupointId` changes. */
export function useIsFavorite(acupointId: AcupointId): boolean {
  return useSuspenseQuery({
    ...favoritesQuery,
    select: (favorites) => hasFavorite(favorites, acupointId),
  }).data;
}

/** Updates storage atomically, then the cache. On rejection, neither has changed. */
export function useUpdateFavorites(): typeof storedFavorites.update {
  const queryClient = useQueryClient();

  return async (getNextFavorites) => {
    const favorites = await storedFavorites.update(getNextFavorites);
    queryClient.setQueryData(favoritesQuery.queryKey, favorites);
    return favorites;
  };
}
