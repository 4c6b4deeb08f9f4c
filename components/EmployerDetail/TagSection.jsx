import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tag, Text, WrapRow } from '../common';
import DetailSection from './DetailSection';
import SectionButton from './SectionButton';

const COLLAPSED_TAG_COUNT = 10;

/** Shows `emptyText` when there are no `labels`. */
export default function TagSection({ title, labels, tone, emptyText }) {
  const { t } = useTranslation('employers');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLabels = isExpanded ? labels : labels.slice(0, COLLAPSED_TAG_COUNT);

  return (
    <DetailSection title={title}>
      {labels.length === 0 ? (
        <Text variant="bodyMedium" color="onSurfaceMuted">
          {emptyText}
        </Text>
      ) : (
        <WrapRow style={styles.tags}>
          {visibleLabels.map((label) => (
            <Tag key={label} label={label} tone={tone} />
          ))}
        </WrapRow>
      )}
      {labels.length > COLLAPSED_TAG_COUNT && (
        <SectionButton
          aria-expanded={isExpanded}
          label={isExpanded ? t('showFewer') : t('showAll', { count: labels.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  tags: { rowGap: 6 },
});
