// State is `byOwnerId[ownerId][bookingId]`. A draft is `{ values, baseValues }`, where `baseValues`
// is the saved evaluation that the edit started from.

import { createSlice } from '@reduxjs/toolkit';
import { isSameEvaluation } from '../../utils/evaluations';
import { clearOwnerData } from '../actions';
import { selectOwnerId } from './account';

const evaluationDraftsSlice = createSlice({
  name: 'evaluationDrafts',
  initialState: { byOwnerId: {} },
  reducers: {
    storeDraft({ byOwnerId }, { payload: { ownerId, bookingId, draft } }) {
      byOwnerId[ownerId] ??= {};
      byOwnerId[ownerId][bookingId] = draft;
    },
    deleteDraft({ byOwnerId }, { payload: { ownerId, bookingId } }) {
      delete byOwnerId[ownerId]?.[bookingId];
    },
    deleteDraftIfSaved({ byOwnerId }, { payload: { ownerId, bookingId, savedValues } }) {
      const draft = byOwnerId[ownerId]?.[bookingId];
      if (draft && isSameEvaluation(draft.values, savedValues)) {
        delete byOwnerId[ownerId][bookingId];
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearOwnerData, (state, { payload: ownerId }) => {
      delete state.byOwnerId[ownerId];
    });
  },
});

function selectDraftsByBookingId(state) {
  return state.evaluationDrafts.byOwnerId[selectOwnerId(state)] ?? {};
}

export function selectDraft(state, bookingId) {
  return selectDraftsByBookingId(state)[bookingId];
}

export function selectUnsavedEvaluationCount(state) {
  const drafts = Object.values(selectDraftsByBookingId(state));
  return drafts.filter(({ values, baseValues }) => !isSameEvaluation(values, baseValues)).length;
}

export const { storeDraft, deleteDraft, deleteDraftIfSaved } = evaluationDraftsSlice.actions;
export default evaluationDraftsSlice;
