import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEndTime } from '../../utils/appointmentTime';
import { formatLongDate, formatTimeRange } from '../../utils/fairTime';
import { formatBooth } from '../../utils/text';
import { EmployerLogo, ListRow, RowGroup } from '../common';

/** Who, when and where of `appointment`, a slot or a booking. `children` are further rows. */
export default function AppointmentSummary({ fair, employer, appointment, children }) {
  const { t } = useTranslation('booking');
  const { startsAt, recruiterName } = appointment;
  const timeRange = formatTimeRange(startsAt, getEndTime(appointment), fair.timezone);

  return (
    <>
      <View style={styles.employer}>
        <ListRow
          leading={<EmployerLogo name={employer.name} logoUrl={employer.logoUrl} />}
          title={employer.name}
          subtitle={recruiterName && t('summary.withRecruiter', { name: recruiterName })}
        />
      </View>
      <RowGroup>
        <ListRow
          icon="time-outline"
          title={`${timeRange} ${fair.timezoneAbbreviation}`}
          subtitle={formatLongDate(startsAt, fair.timezone)}
        />
        <ListRow
          icon="location-outline"
          title={formatBooth(employer.boothCode)}
          subtitle={fair.venue}
        />
        {children}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding that ListRow has for use inside a card.
  employer: { marginVertical: -12 },
});
