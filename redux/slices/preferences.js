import { createSlice } from '@reduxjs/toolkit';
import { adoptGuestData, clearOwnerData } from '../actions';
import { GUEST_OWNER_ID, selectOwnerId } from './account';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeMode: 'system', filtersByFairId: {}, pitchByOwnerId: {} },
  reducers: {
    /** `themeMode` is 'system', 'light' or 'dark'. */
    setThemeMode(state, { payload: themeMode }) {
      state.themeMode = themeMode;
    },
    setEmployerFilters(state, { payload: { fairId, filters } }) {
      state.filtersByFairId[fairId] = filters;
    },
    setPitch(state, { payload: { ownerId, text } }) {
      state.pitchByOwnerId[ownerId] = text;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(adoptGuestData, ({ pitchByOwnerId }, { payload: userId }) => {
      // If both have a pitch, each keeps their own, so that neither text is overwritten.
      if (!pitchByOwnerId[GUEST_OWNER_ID] || pitchByOwnerId[userId]) return;
      pitchByOwnerId[userId] = pitchByOwnerId[GUEST_OWNER_ID];
      delete pitchByOwnerId[GUEST_OWNER_ID];
    });
    builder.addCase(clearOwnerData, (state, { payload: ownerId }) => {
      delete state.pitchByOwnerId[ownerId];
      // Filters can reveal a student's work authorization to the phone's next user.
      state.filtersByFairId = {};
    });
  },
  selectors: {
    selectThemeMode: (state) => state.themeMode,
    selectEmployerFilters: (state, fairId) => state.filtersByFairId[fairId],
  },
});

export function selectPitch(state) {
  return state.preferences.pitchByOwnerId[selectOwnerId(state)] ?? '';
}

export const { setThemeMode, setEmployerFilters, setPitch } = preferencesSlice.actions;
export const { selectThemeMode, selectEmployerFilters } = preferencesSlice.selectors;
export default preferencesSlice;
