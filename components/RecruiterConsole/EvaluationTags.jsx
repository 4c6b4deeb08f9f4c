import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tag, WrapRow } from '../common';

export default function EvaluationTags({ evaluation }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'evaluation' });
  const { rating, text } = evaluation ?? {};
  if (!rating && !text) return null;

  return (
    <WrapRow style={styles.tags}>
      {Boolean(rating) && <Tag icon="star" label={t('stars', { count: rating })} />}
      {Boolean(text) && <Tag icon="create-outline" label={t('note')} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: 4 },
});
