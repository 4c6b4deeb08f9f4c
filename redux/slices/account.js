import { createSlice } from '@reduxjs/toolkit';

export const GUEST_OWNER_ID = 'guest';

const GUEST_STATE = { user: null, isSessionExpired: false, isGuestDataPromptOpen: false };

const accountSlice = createSlice({
  name: 'account',
  initialState: GUEST_STATE,
  reducers: {
    startSession: (state, { payload: user }) => ({ ...GUEST_STATE, user }),
    endSession: () => GUEST_STATE,
    expireSession(state) {
      state.isSessionExpired = state.user !== null;
    },
    setGuestDataPromptOpen(state, { payload: isOpen }) {
      state.isGuestDataPromptOpen = isOpen;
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
    selectIsGuestDataPromptOpen: (state) => state.isGuestDataPromptOpen,
    /** Returns whose local data is shown. An expired session keeps its owner. */
    selectOwnerId: (state) => state.user?.id ?? GUEST_OWNER_ID,
  },
});

export const { startSession, endSession, expireSession, setGuestDataPromptOpen, updateUser } =
  accountSlice.actions;
export const { selectUser, selectExpiredUser, selectIsGuestDataPromptOpen, selectOwnerId } =
  accountSlice.selectors;
export default accountSlice;
