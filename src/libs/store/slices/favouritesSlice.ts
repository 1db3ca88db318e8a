import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { MAX_FAVOURITE_COUNT } from '../../../types/favourite';
import type { Favourite } from '../../../types/favourite';

function insertFavourite(favourites: Favourite[], favourite: Favourite, index: number): void {
  const isPresent = favourites.some(({ id }) => id === favourite.id);
  if (!isPresent && favourites.length < MAX_FAVOURITE_COUNT) favourites.splice(index, 0, favourite);
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [] as Favourite[],
  reducers: {
    favouriteSaved(state, { payload: favourite }: PayloadAction<Favourite>) {
      insertFavourite(state, favourite, 0);
    },
    favouriteRenamed(state, { payload }: PayloadAction<{ id: string; name: string }>) {
      const favourite = state.find(({ id }) => id === payload.id);
      if (favourite) favourite.name = payload.name;
    },
    favouriteDeleted: (state, { payload: id }: PayloadAction<string>) =>
      state.filter((favourite) => favourite.id !== id),
    favouriteRestored(state, { payload }: PayloadAction<{ item: Favourite; index: number }>) {
      insertFavourite(state, payload.item, payload.index);
    },
  },
  selectors: {
    selectFavourites: (state) => state,
    selectIsFavouriteLimitReached: (state) => state.length >= MAX_FAVOURITE_COUNT,
  },
});

export const { favouriteSaved, favouriteRenamed, favouriteDeleted, favouriteRestored } =
  favouritesSlice.actions;
export const { selectFavourites, selectIsFavouriteLimitReached } = favouritesSlice.selectors;
