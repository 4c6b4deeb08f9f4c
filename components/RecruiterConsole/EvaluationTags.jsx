import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraft } from '../../redux/slices/evaluationDrafts';
import { EMPTY_EVALUATION, isSameEvaluation } from '../../utils/evaluations';
import { Tag, WrapRow } from '../common';

export default function EvaluationTags({ booking }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'evaluation' });
  const draft = useSelector((state) => selectDraft(state, booking.id));
  const { rating, text } = booking.evaluation ?? EMPTY_EVALUATION;
  const isUnsaved = draft !== undefined && !isSameEvaluation(draft.values, { rating, text });
  if (!rating && !text && !isUnsaved) return null;

  return (
    <WrapRow style={styles.tags}>
      {Boolean(rating) && <Tag icon="star" label={t('stars', { count: rating })} />}
      {Boolean(text) && <Tag icon="create-outline" label={t('note')} />}
      {isUnsaved && <Tag tone="warning" label={t('unsaved')} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: 4 },
});
