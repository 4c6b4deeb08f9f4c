import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import { saveEvaluation } from '../services/api/bookings.service';
import { isSameEvaluation } from '../utils/candidates';
import useApiMutation from './useApiMutation';
import useDiscardGuard from './useDiscardGuard';
import { useBookingUpdateOptions } from './useEmployerBookings';
import useEvaluationDraft from './useEvaluationDraft';

const EMPTY_EVALUATION = { rating: null, text: '' };

/** Edits the rating and note of a booking, which the whole team shares. */
export default function useEvaluation({ fairId, bookingId, savedEvaluation }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'evaluation' });
  // `{ values, baseValues }`, where `baseValues` is the saved version that the edit started from.
  const [draft, setDraft] = useEvaluationDraft(bookingId);
  const [isReplaceDialogOpen, setIsReplaceDialogOpen] = useState(false);
  const mutationOptions = useBookingUpdateOptions(fairId, () => t('saved'));
  // A toast's retry would save the values of the failed request over later edits.
  const mutation = useApiMutation(saveEvaluation, { ...mutationOptions, showsErrorInline: true });

  const savedValues = savedEvaluation ?? EMPTY_EVALUATION;
  const values = draft?.values ?? savedValues;
  const isDirty = !isSameEvaluation(values, savedValues);
  const hasConflict = isDirty && !isSameEvaluation(draft.baseValues, savedValues);
  const { discardDialogProps } = useDiscardGuard(isDirty);

  function saveDraft() {
    setIsReplaceDialogOpen(false);
    mutation.mutate({ bookingId, ...values }, { onSuccess: () => setDraft(null) });
  }

  return {
    values,
    isDirty,
    // The field has no `maxLength`, which would silently cut pasted text.
    isTooLong: [...values.text].length > MAX_NOTE_LENGTH,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    conflictingValues: hasConflict ? savedValues : undefined,
    discardDialogProps: {
      ...discardDialogProps,
      onConfirm() {
        setDraft(null);
        discardDialogProps.onConfirm();
      },
    },
    replaceDialogProps: {
      visible: isReplaceDialogOpen,
      title: t('replaceTitle'),
      body: t('replaceBody'),
      confirmLabel: t('replace'),
      isDestructive: true,
      onConfirm: saveDraft,
      onDismiss: () => setIsReplaceDialogOpen(false),
    },

    changeValues(changes) {
      mutation.reset();
      const baseValues = isDirty ? draft.baseValues : savedValues;
      const { rating, text } = { ...values, ...changes };
      const isReverted = rating === savedValues.rating && text === savedValues.text;
      setDraft(isReverted ? null : { values: { rating, text }, baseValues });
    },

    requestSave() {
      Keyboard.dismiss();
      if (hasConflict) setIsReplaceDialogOpen(true);
      else saveDraft();
    },
  };
}
