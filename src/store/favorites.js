import { createSelector, createSlice } from '@reduxjs/toolkit';
import { MAX_FAVORITE_COUNT } from '../config/limits';
import { findFavoriteStation, normalizeFavorites } from '../domain/favorites';
import { selectNetworkIndex } from './schedule';

function findIndex(favorites, stationId) {
  return favorites.findIndex((favorite) => favorite.stationId === stationId);
}

/** The name and position identify the station if its id leaves the schedule. */
function describeStation({ id, name, lat, lon }) {
  return { stationId: id, name, position: { lat, lon } };
}

const slice = createSlice({
  name: 'favorites',
  initialState: [],
  reducers: {
    insertFavorite(favorites, { payload: { favorite, index } }) {
      favorites.splice(index, 0, favorite);
    },
    deleteFavorite(favorites, { payload: index }) {
      favorites.splice(index, 1);
    },
    moveFavorite(favorites, { payload: { fromIndex, toIndex } }) {
      if (!favorites[fromIndex] || !favorites[toIndex]) return;
      favorites.splice(toIndex, 0, ...favorites.splice(fromIndex, 1));
    },
    renumberStation(favorites, { payload: { previousId, station } }) {
      return normalizeFavorites(
        favorites.map((favorite) =>
          favorite.stationId === previousId
            ? { ...favorite, ...describeStation(station) }
            : favorite,
        ),
      );
    },
  },
});

export const favoritesReducer = slice.reducer;
export const { moveFavorite, renumberStation } = slice.actions;

const selectSavedFavorites = (state) => state.rider.favorites;

export const selectFavorites = createSelector(
  [selectSavedFavorites, selectNetworkIndex],
  (favorites, { stationsById }) =>
    favorites.map(({ stationId, name }) => {
      const station = stationsById.get(stationId) ?? null;
      return { stationId, name: station?.name ?? name, station };
    }),
);

export function selectIsFavorite(state, stationId) {
  return findIndex(selectSavedFavorites(state), stationId) >= 0;
}

/** Undoes `removeFavorite`, given its result. Returns 'added' or 'limitReached'. */
export function restoreFavorite({ favorite, index }) {
  return (dispatch, getState) => {
    if (selectIsFavorite(getState(), favorite.stationId)) return 'added';
    if (selectSavedFavorites(getState()).length >= MAX_FAVORITE_COUNT) return 'limitReached';
    dispatch(slice.actions.insertFavorite({ favorite, index }));
    return 'added';
  };
}

/** Returns 'added' or 'limitReached'. */
export function addFavorite(stationId) {
  return (dispatch, getState, { clock }) => {
    const station = selectNetworkIndex(getState()).stationsById.get(stationId);
    if (!station) throw new Error(`stationId ${stationId} is not in the schedule`);
    const addedAt = new Date(clock.getTimeMs()).toISOString();
    const favorite = { ...describeStation(station), addedAt };
    return dispatch(restoreFavorite({ favorite, index: selectSavedFavorites(getState()).length }));
  };
}

/** Returns the removal that `restoreFavorite` takes, or null if the station was no favorite. */
export function removeFavorite(stationId) {
  return (dispatch, getState) => {
    const favorites = selectSavedFavorites(getState());
    const index = findIndex(favorites, stationId);
    if (index < 0) return null;
    dispatch(slice.actions.deleteFavorite(index));
    return { favorite: favorites[index], index };
  };
}

/** Points each favorite whose station was renumbered at its id in the current schedule. */
export function relinkFavorites() {
  return (dispatch, getState) => {
    const networkIndex = selectNetworkIndex(getState());
    for (const favorite of selectSavedFavorites(getState())) {
      const station = findFavoriteStation(favorite, networkIndex);
      if (station && station.id !== favorite.stationId) {
        dispatch(renumberStation({ previousId: favorite.stationId, station }));
      }
    }
  };
}
