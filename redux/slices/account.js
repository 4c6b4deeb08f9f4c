import { createSlice } from '@reduxjs/toolkit';

export const GUEST_OWNER_ID = 'guest';

const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null, isSessionExpired: false },
  reducers: {
    startSession: (state, { payload: user }) => ({ user, isSessionExpired: false }),
    endSession: () => ({ user: null, isSessionExpired: false }),
    expireSession(state) {
      state.isSessionExpired = state.user !== null;
    },
    updateUser(state, { payload: changes }) {
      // A response can arrive after its account has signed out.
      if (state.user?.id === changes.id) Object.assign(state.user, changes);
    },
  },
  selectors: {
    /** Returns the signed-in user, or null for a guest or an expired session. */
    selectUser: (state) => (state.isSessionExpired ? null : state.user),
    selectExpiredUser: (state) => (state.isSessionExpired ? state.user : null),
    /** Returns whose local data is shown. An expired session keeps its owner. */
    selectOwnerId: (state) => state.user?.id ?? GUEST_OWNER_ID,
  },
});

export const { startSession, endSession, expireSession, updateUser } = accountSlice.actions;
export const { selectUser, selectExpiredUser, selectOwnerId } = accountSlice.selectors;
export default accountSlice;
