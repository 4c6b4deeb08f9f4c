import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWebsite, isWebUrl } from '../../utils/website';
import { SurfaceCard, Text } from '../common';
import DetailSection from './DetailSection';
import SectionButton from './SectionButton';

const LONG_DESCRIPTION_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

function Description({ text }) {
  const { t } = useTranslation('employers');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > LONG_DESCRIPTION_LENGTH;

  if (text === '') return <Text color="onSurfaceMuted">{t('detail.noDescription')}</Text>;

  return (
    <>
      <Text
        color="onSurfaceVariant"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <SectionButton
          aria-expanded={isExpanded}
          label={t(isExpanded ? 'detail.readLess' : 'detail.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

function Website({ url, onOpen }) {
  if (!isWebUrl(url)) return <Text color="onSurfaceVariant">{url}</Text>;
  return (
    <SectionButton
      role="link"
      icon="open-outline"
      label={formatWebsite(url)}
      onPress={() => onOpen(url)}
    />
  );
}

export default function AboutCard({ employer, onOpenWebsite }) {
  const { t } = useTranslation('employers');

  return (
    <SurfaceCard>
      <DetailSection title={t('detail.about')}>
        <Description text={employer.description} />
      </DetailSection>
      {employer.website !== '' && <Website url={employer.website} onOpen={onOpenWebsite} />}
    </SurfaceCard>
  );
}
