// Builders of favorites and notes, and ways to put them on the fake server or on a phone.

import { randomUUID } from 'node:crypto';
import { selectOwnerId } from '../redux/slices/account';
import favoritesSlice from '../redux/slices/favorites';
import notesSlice from '../redux/slices/notes';
import { getFairInstant } from './records';

function buildRecord(fair, employer) {
  return {
    fairId: fair.id,
    employerId: employer.id,
    employerName: employer.name,
    deleted: false,
    updatedAt: getFairInstant('10:12'),
  };
}

export function buildFavorite(fair, employer, overrides) {
  return { ...buildRecord(fair, employer), visitOrder: null, ...overrides };
}

export function buildNote(fair, employer, overrides) {
  const noteFields = { id: randomUUID(), text: 'Email Dana my portfolio', followUpDone: false };
  return { ...buildRecord(fair, employer), ...noteFields, ...overrides };
}

function saveRecords({ store, serverClock }, slice, edits) {
  const ownerId = selectOwnerId(store.getState());
  store.dispatch(slice.actions.editRecords({ ownerId, edits, editedAt: serverClock.getTime() }));
}

export const saveFavorites = (runtime, ...edits) => saveRecords(runtime, favoritesSlice, edits);
export const saveNotes = (runtime, ...edits) => saveRecords(runtime, notesSlice, edits);
export const getFavorites = ({ store }) => favoritesSlice.selectLiveRecords(store.getState());
export const getNotes = ({ store }) => notesSlice.selectLiveRecords(store.getState());
