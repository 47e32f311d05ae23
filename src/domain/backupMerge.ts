import type { UserData } from './backup';
import { canAddFavorite, type Favorite, hasFavorite, sortFavoritesNewestFirst } from './favorites';
import type { SessionLog } from './sessionLog';

interface LogMergePlan {
  readonly newLogs: readonly SessionLog[];
  readonly existingLogCount: number;
}

interface FavoriteMergePlan {
  readonly newFavorites: readonly Favorite[];
  readonly existingFavoriteCount: number;
  /** Favorites of the backup that the favorites limit excludes. */
  readonly excludedFavoriteCount: number;
}

/** What an import adds. It never changes or removes an existing entry. */
export type MergePlan = LogMergePlan & FavoriteMergePlan;

export function planLogMerge(
  currentLogs: readonly SessionLog[],
  backupLogs: readonly SessionLog[],
): LogMergePlan {
  const currentIds = new Set(currentLogs.map(({ id }) => id));
  const newLogs = backupLogs.filter(({ id }) => !currentIds.has(id));
  return { newLogs, existingLogCount: backupLogs.length - newLogs.length };
}

/** Under the favorites limit, the newest of `backupFavorites` take priority. */
export function planFavoriteMerge(
  currentFavorites: readonly Favorite[],
  backupFavorites: readonly Favorite[],
  isUnlimited: boolean,
): FavoriteMergePlan {
  const candidates = sortFavoritesNewestFirst(backupFavorites).filter(
    ({ acupointId }) => !hasFavorite(currentFavorites, acupointId),
  );
  const newFavorites: Favorite[] = [];
  for (const candidate of candidates) {
    if (!canAddFavorite([...currentFavorites, ...newFavorites], isUnlimited)) break;
    newFavorites.push(candidate);
  }
  return {
    newFavorites,
    existingFavoriteCount: backupFavorites.length - candidates.length,
    excludedFavoriteCount: candidates.length - newFavorites.length,
  };
}

export function planMerge(current: UserData, backup: UserData, isUnlimited: boolean): MergePlan {
  return {
    ...planLogMerge(current.sessionLogs, backup.sessionLogs),
    ...planFavoriteMerge(current.favorites, backup.favorites, isUnlimited),
  };
}
