import { useTranslation } from 'react-i18next';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { isOnFloorPlan } from '../../utils/planGeometry';
import { formatBooth, joinDetails } from '../../utils/text';
import { Button, ButtonRow, Callout, Tag, Text } from '../common';
import BookingBanner from '../Fair/BookingBanner';
import EmployerNotes from '../Notes/EmployerNotes';
import AboutCard from './AboutCard';
import EmployerHeading from './EmployerHeading';
import HiringCard from './HiringCard';
import RecruiterSection from './RecruiterSection';

function RestrictionCallout({ fair, restriction }) {
  const { t } = useTranslation('employers');

  if (restriction === 'disabled' && fair.bookingEnabled) {
    return (
      <Callout icon="walk-outline" title={t('fairs:walkUpOnly')} body={t('detail.walkUpBody')} />
    );
  }
  return <BookingBanner fair={fair} />;
}

/** `restriction` is 'disabled' or 'fairOver' when nobody can book `employer`. */
export default function EmployerProfile({ fair, employer, restriction, onOpenWebsite }) {
  const { t } = useTranslation('employers');
  const { showOnMap, openNoteEditor } = useFairNavigation(fair.id);
  const isOnMap = isOnFloorPlan(fair, employer);

  return (
    <>
      <EmployerHeading employer={employer} subtitle={joinDetails(employer.industries)}>
        <Tag icon="location-outline" tone="brand" label={formatBooth(employer.boothCode)} />
      </EmployerHeading>
      <ButtonRow>
        <Button
          isCompact
          variant="outlined"
          icon="map-outline"
          label={t('detail.showOnMap')}
          disabled={!isOnMap}
          onPress={() => showOnMap(employer.id)}
        />
        <Button
          isCompact
          variant="outlined"
          icon="create-outline"
          label={t('detail.addNote')}
          onPress={() => openNoteEditor(employer.id)}
        />
      </ButtonRow>
      {!isOnMap && (
        <Text variant="bodySmall" color="onSurfaceMuted">
          {t('detail.notOnMap')}
        </Text>
      )}
      {restriction && <RestrictionCallout fair={fair} restriction={restriction} />}
      <AboutCard employer={employer} onOpenWebsite={onOpenWebsite} />
      <HiringCard employer={employer} />
      <EmployerNotes fairId={fair.id} employer={employer} />
      <RecruiterSection recruiters={employer.recruiters} />
    </>
  );
}
