import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { saveEvaluation } from '../../services/api/bookings.service';
import { EMPTY_EVALUATION, isSameEvaluation } from '../../utils/evaluations';
import useApiMutation from '../common/useApiMutation';
import useDiscardGuard from '../common/useDiscardGuard';
import useIsOnline from '../common/useIsOnline';
import { useBookingUpdateOptions } from './useEmployerBookings';
import useEvaluationDraft from './useEvaluationDraft';

const isConflictError = (error) => error?.code === 'evaluation_changed';

/** Edits the rating and note of a booking, which the whole team shares. */
export default function useEvaluation({ fairId, bookingId, savedEvaluation }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'evaluation' });
  const isOnline = useIsOnline();
  const savedValues = savedEvaluation ?? EMPTY_EVALUATION;
  const { draft, setDraft, discardDraft, markSaved } = useEvaluationDraft(bookingId, savedValues);
  const [isReplaceRequested, setIsReplaceRequested] = useState(false);
  const updateOptions = useBookingUpdateOptions(fairId, () => t('saved'));
  const mutation = useApiMutation(saveEvaluation, {
    ...updateOptions,
    // A toast's retry would save the values of the failed request over later edits.
    showsErrorInline: true,
    onError: (error) => setIsReplaceRequested(isConflictError(error)),
    onSuccess(booking) {
      updateOptions.onSuccess(booking);
      markSaved(booking.evaluation);
    },
  });

  const values = draft?.values ?? savedValues;
  const isDirty = !isSameEvaluation(values, savedValues);
  const hasConflict = isDirty && !isSameEvaluation(draft.baseValues, savedValues);
  // While the server is out of reach, the recruiter moves on and the draft waits on the phone.
  const keepsDraft = !isOnline || mutation.isPending || mutation.error?.isRetryable;
  const { discardDialogProps } = useDiscardGuard(isDirty && !keepsDraft);

  function saveDraft() {
    setIsReplaceRequested(false);
    mutation.mutate({ bookingId, ...values, expectedEvaluation: savedValues });
  }

  return {
    values,
    isDirty,
    // The field has no `maxLength`, which would silently cut pasted text.
    isTooLong: [...values.text].length > MAX_NOTE_LENGTH,
    isSaving: mutation.isPending,
    saveError: hasConflict && isConflictError(mutation.error) ? null : mutation.error,
    conflictingValues: hasConflict ? savedValues : undefined,
    discardDialogProps: {
      ...discardDialogProps,
      onConfirm() {
        discardDraft();
        discardDialogProps.onConfirm();
      },
    },
    replaceDialogProps: {
      // After a refusal, the question waits for the teammate's version to be refetched.
      visible: isReplaceRequested && hasConflict,
      title: t('replaceTitle'),
      body: t('replaceBody'),
      confirmLabel: t('replace'),
      isDestructive: true,
      onConfirm: saveDraft,
      onDismiss: () => setIsReplaceRequested(false),
    },

    changeValues(changes) {
      mutation.reset();
      setIsReplaceRequested(false);
      const baseValues = isDirty ? draft.baseValues : savedValues;
      const { rating, text } = { ...values, ...changes };
      const isReverted = rating === savedValues.rating && text === savedValues.text;
      if (isReverted) discardDraft();
      else setDraft({ values: { rating, text }, baseValues });
    },

    requestSave() {
      Keyboard.dismiss();
      if (hasConflict) setIsReplaceRequested(true);
      else saveDraft();
    },
  };
}
