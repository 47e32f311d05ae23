import * as v from 'valibot';

import { type Favorite, favoriteSchema } from '@/domain/favorites';

import { createStoredValue } from './storedValue';

export const storedFavorites = createStoredValue<readonly Favorite[]>({
  key: 'favorites',
  schema: v.array(favoriteSchema),
  defaultValue: [],
});
