import { createAction } from '@reduxjs/toolkit';

/** Removes everything that the slices hold for the owner id in the payload. */
export const clearOwnerData = createAction('owner/clearData');
