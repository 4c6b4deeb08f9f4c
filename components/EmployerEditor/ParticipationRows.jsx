import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useFairQuery } from '../../hooks/queries';
import { ListRow, RowGroup, SwitchRow } from '../common';

/** The booking switch and, for a saved `employer`, the links to its recruiters and its booth. */
export default function ParticipationRows({ fairId, employer, form }) {
  const navigation = useNavigation();
  const { t } = useTranslation('employerRoster', { keyPrefix: 'editor' });
  const { data: fair } = useFairQuery(fairId);
  const employerId = employer?.id;

  return (
    <RowGroup>
      <SwitchRow
        icon="calendar-outline"
        tone="brand"
        title={t('booking')}
        subtitle={form.values.bookingEnabled ? t('bookingOn') : t('bookingOff')}
        value={form.values.bookingEnabled}
        onChange={(value) => form.setFieldValue('bookingEnabled', value)}
      />
      {employer && (
        <ListRow
          icon="people-outline"
          title={t('recruiters')}
          subtitle={t('recruitersDetail')}
          onPress={() => navigation.navigate(ROUTES.inviteCodes, { employerId })}
        />
      )}
      {employer && Boolean(fair?.floorPlanUrl) && (
        <ListRow
          icon="map-outline"
          title={t('position')}
          subtitle={t('positionDetail')}
          onPress={() => navigation.navigate(ROUTES.boothEditor, { fairId, employerId })}
        />
      )}
    </RowGroup>
  );
}
