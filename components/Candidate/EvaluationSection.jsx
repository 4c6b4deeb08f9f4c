import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { joinDetails } from '../../utils/text';
import { Callout, SectionTitle, SurfaceCard, TextField } from '../common';
import RatingField from './RatingField';

/** `evaluation` is the result of `useEvaluation`. */
export default function EvaluationSection({ employerName, evaluation }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'evaluation' });
  const { values, conflictingValues, isSaving, changeValues } = evaluation;
  const formatValues = ({ rating, text }) =>
    joinDetails([rating && t('stars', { count: rating }), text]);

  return (
    <>
      <SectionTitle title={t('title')} />
      {conflictingValues && (
        <Callout tone="warning" title={t('conflict')} body={formatValues(conflictingValues)} />
      )}
      <SurfaceCard>
        <RatingField
          value={values.rating}
          disabled={isSaving}
          onChange={(rating) => changeValues({ rating })}
        />
        <TextField
          multiline
          label={t('note')}
          placeholder={t('placeholder')}
          hint={t('privacy', { employerName })}
          error={evaluation.isTooLong && t('tooLong', { max: MAX_NOTE_LENGTH })}
          readOnly={isSaving}
          value={values.text}
          onChangeText={(text) => changeValues({ text })}
        />
      </SurfaceCard>
    </>
  );
}
