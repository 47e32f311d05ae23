import * as v from 'valibot';

import { ACUPOINT_IDS, type AcupointId } from '@/content/acupointIds';

import {
  addFavorite,
  type Favorite,
  FavoriteLimitError,
  favoriteSchema,
  removeFavorite,
  restoreFavorite,
  sortFavoritesNewestFirst,
} from './favorites';

function createFavorite(acupointId: AcupointId, createdAt = '2027-01-01T00:00:00.000Z'): Favorite {
  return { acupointId, createdAt };
}

function createFavorites(count: number) {
  return ACUPOINT_IDS.slice(0, count).map((acupointId) => createFavorite(acupointId));
}

const firstFavorite = createFavorite('EX-HN3');
const newFavorite = createFavorite('GV27');

describe('favoriteSchema', () => {
  it.each([
    { ...newFavorite, acupointId: 'LI4' },
    { ...newFavorite, createdAt: 'yesterday' },
  ])('rejects %j', (value) => {
    expect(v.is(favoriteSchema, value)).toBe(false);
  });
});

describe('addFavorite', () => {
  it('adds a third favorite', () => {
    expect(addFavorite(createFavorites(2), newFavorite, false)).toContain(newFavorite);
  });

  it.each([3, 5])('throws FavoriteLimitError with %i favorites', (count) => {
    expect(() => addFavorite(createFavorites(count), newFavorite, false)).toThrow(
      FavoriteLimitError,
    );
  });

  it('ignores the limit when isUnlimited is true', () => {
    expect(addFavorite(createFavorites(32), newFavorite, true)).toHaveLength(33);
  });

  it('ignores a duplicate, also at the limit', () => {
    expect(addFavorite(createFavorites(3), firstFavorite, false)).toEqual(createFavorites(3));
  });
});

describe('restoreFavorite', () => {
  it('restores a favorite that was above the limit', () => {
    const removal = { favorite: firstFavorite, previousFavorites: createFavorites(5) };
    const favorites = removeFavorite(removal.previousFavorites, 'EX-HN3');

    expect(restoreFavorite(favorites, removal, false)).toEqual([...favorites, firstFavorite]);
  });

  it.each([3, 5])(
    'throws when a new favorite reached the limit after a removal from %i',
    (count) => {
      const removal = { favorite: firstFavorite, previousFavorites: createFavorites(count) };
      const favorites = [...removeFavorite(createFavorites(3), 'EX-HN3'), newFavorite];

      expect(() => restoreFavorite(favorites, removal, false)).toThrow(FavoriteLimitError);
    },
  );

  it('restores beside a new favorite below the limit', () => {
    const removal = { favorite: firstFavorite, previousFavorites: [firstFavorite] };

    expect(restoreFavorite([newFavorite], removal, false)).toEqual([newFavorite, firstFavorite]);
  });
});

describe('sortFavoritesNewestFirst', () => {
  it('compares instants across UTC offsets', () => {
    const older = createFavorite('LI20', '2027-01-02T08:00:00.000+09:00');
    const newer = createFavorite('BL2', '2027-01-02T00:00:00.000Z');

    expect(sortFavoritesNewestFirst([older, newer])).toEqual([newer, older]);
  });
});
