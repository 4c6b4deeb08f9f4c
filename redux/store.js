import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, REHYDRATE } from 'redux-persist';
import accountSlice from './slices/account';
import clockSlice from './slices/clock';
import evaluationDraftsSlice from './slices/evaluationDrafts';
import favoritesSlice from './slices/favorites';
import notesSlice from './slices/notes';
import notificationsSlice from './slices/notifications';
import preferencesSlice from './slices/preferences';

// A change to the shape of any slice needs a new version and a tested redux-persist migration.
const PERSISTED_STATE_VERSION = 1;

const SLICES = [
  accountSlice,
  clockSlice,
  evaluationDraftsSlice,
  favoritesSlice,
  notesSlice,
  notificationsSlice,
  preferencesSlice,
];

function createPersistedReducer(slice, storage) {
  return persistReducer(
    {
      key: slice.name,
      version: PERSISTED_STATE_VERSION,
      storage,
      // After its default timeout, redux-persist would overwrite the stored state with an empty one.
      timeout: 0,
    },
    slice.reducer,
  );
}

export function createStore(storage) {
  return configureStore({
    reducer: Object.fromEntries(
      SLICES.map((slice) => [slice.name, createPersistedReducer(slice, storage)]),
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
  });
}

/** Calls `listener(value, previousValue)` on each change. Returns the unsubscribe function. */
export function observeStore(store, selectValue, listener) {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}
