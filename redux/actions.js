import { createAction } from '@reduxjs/toolkit';

/** Removes everything that the slices hold for the owner id in the payload. */
export const clearOwnerData = createAction('owner/clearData');

/** Moves the guest's favorites, notes and pitch to the user id in the payload. */
export const adoptGuestData = createAction('owner/adoptGuestData');

/** Reports `{ changeMs, serverTime }` when the server's clock proves the stored offset wrong. */
export const adjustClock = createAction('clock/adjust');
