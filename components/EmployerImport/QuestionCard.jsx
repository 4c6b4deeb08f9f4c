import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectField, SurfaceCard, Text } from '../common';

/** `topic` is 'nameColumn' or 'day'. The other props go to the SelectField with the answers. */
export default function QuestionCard({ topic, ...fieldProps }) {
  const { t } = useTranslation('employerImport', { keyPrefix: topic });

  return (
    <SurfaceCard>
      <View>
        <Text role="heading" variant="titleLarge">
          {t('question')}
        </Text>
        <Text variant="bodyMedium" color="onSurfaceMuted">
          {t('explanation')}
        </Text>
      </View>
      <SelectField label={t('label')} placeholder={t('placeholder')} {...fieldProps} />
    </SurfaceCard>
  );
}
