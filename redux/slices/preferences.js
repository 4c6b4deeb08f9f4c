import { createSlice } from '@reduxjs/toolkit';
import { adoptGuestData, clearOwnerData } from '../actions';
import { GUEST_OWNER_ID, selectOwnerId } from './account';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeMode: 'system', filtersByOwnerId: {}, pitchByOwnerId: {} },
  reducers: {
    /** `themeMode` is 'system', 'light' or 'dark'. */
    setThemeMode(state, { payload: themeMode }) {
      state.themeMode = themeMode;
    },
    /** Filters are kept per owner, since they can reveal a student's work authorization. */
    setEmployerFilters(state, { payload: { ownerId, fairId, filters } }) {
      state.filtersByOwnerId[ownerId] ??= {};
      state.filtersByOwnerId[ownerId][fairId] = filters;
    },
    setPitch(state, { payload: { ownerId, text } }) {
      state.pitchByOwnerId[ownerId] = text;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(adoptGuestData, ({ filtersByOwnerId, pitchByOwnerId }, { payload: userId }) => {
      filtersByOwnerId[userId] = {
        ...filtersByOwnerId[userId],
        ...filtersByOwnerId[GUEST_OWNER_ID],
      };
      delete filtersByOwnerId[GUEST_OWNER_ID];
      // If both have a pitch, each keeps their own, so that neither text is overwritten.
      if (!pitchByOwnerId[GUEST_OWNER_ID] || pitchByOwnerId[userId]) return;
      pitchByOwnerId[userId] = pitchByOwnerId[GUEST_OWNER_ID];
      delete pitchByOwnerId[GUEST_OWNER_ID];
    });
    builder.addCase(clearOwnerData, (state, { payload: ownerId }) => {
      delete state.pitchByOwnerId[ownerId];
      delete state.filtersByOwnerId[ownerId];
    });
  },
  selectors: {
    selectThemeMode: (state) => state.themeMode,
  },
});

export function selectEmployerFilters(state, fairId) {
  return state.preferences.filtersByOwnerId[selectOwnerId(state)]?.[fairId];
}

export function selectPitch(state, ownerId = selectOwnerId(state)) {
  return state.preferences.pitchByOwnerId[ownerId] ?? '';
}

export const { setThemeMode, setEmployerFilters, setPitch } = preferencesSlice.actions;
export const { selectThemeMode } = preferencesSlice.selectors;
export default preferencesSlice;
