import { createSlice } from '@reduxjs/toolkit';

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { reminders: { ownerId: null, bookingIds: [] }, announcementReadTimesByFairId: {} },
  reducers: {
    /** Records whose bookings, and which, have been given a reminder on this phone. */
    recordReminders(state, { payload: { ownerId, bookingIds } }) {
      state.reminders = { ownerId, bookingIds };
    },
    /** `readTime` is the creation time of the newest announcement that was on screen. */
    markAnnouncementsRead(state, { payload: { fairId, readTime } }) {
      state.announcementReadTimesByFairId[fairId] = readTime;
    },
  },
  selectors: {
    selectRemindedBookingIds: ({ reminders }, ownerId) =>
      reminders.ownerId === ownerId ? reminders.bookingIds : [],
    selectAnnouncementReadTime: (state, fairId) => state.announcementReadTimesByFairId[fairId] ?? 0,
  },
});

export const { recordReminders, markAnnouncementsRead } = notificationsSlice.actions;
export const { selectRemindedBookingIds, selectAnnouncementReadTime } =
  notificationsSlice.selectors;
export default notificationsSlice;
