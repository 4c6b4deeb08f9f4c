import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useNoteCountText from '../../hooks/fair/useNoteCountText';
import { getEndTime } from '../../utils/appointmentTime';
import { isHeld } from '../../utils/bookingRules';
import { formatTime } from '../../utils/fairTime';
import { formatBooth, joinDetails } from '../../utils/text';
import { Icon, ListRow, Tag, TimeColumn, WrapRow } from '../common';
import ScheduleLogo from './ScheduleLogo';

export default function AppointmentRow({ appointment, timezone, now, onPress }) {
  const { booking, employer, conflictingBooking } = appointment;
  const { colors } = useTheme();
  const { t } = useTranslation('myDay');
  const noteCountText = useNoteCountText(booking);
  const isFinal = !isHeld(booking);
  const timeColor = isFinal || now >= getEndTime(booking) ? colors.outlineVariant : colors.primary;
  const barStyle = { backgroundColor: conflictingBooking ? colors.error : timeColor };

  return (
    <ListRow
      leading={
        <>
          <TimeColumn instant={booking.startsAt} timezone={timezone} />
          <View style={[styles.bar, barStyle]} />
          <ScheduleLogo employer={employer} />
        </>
      }
      title={employer.name}
      subtitle={joinDetails([
        t('booking:minutes', { minutes: booking.minutes }),
        formatBooth(employer.boothCode),
        noteCountText,
      ])}
      trailing={<Icon name="ellipsis-horizontal" color="onSurfaceMuted" />}
      hasChevron={false}
      accessibilityHint={t('optionsHint')}
      onPress={onPress}
    >
      {(isFinal || conflictingBooking) && (
        <WrapRow style={styles.tags}>
          {isFinal && (
            <Tag
              tone={booking.state === 'attended' ? 'success' : 'neutral'}
              label={t(`common:bookingStates.${booking.state}`)}
            />
          )}
          {conflictingBooking && (
            <Tag
              tone="error"
              icon="alert-circle-outline"
              label={t('conflict', { time: formatTime(conflictingBooking.startsAt, timezone) })}
            />
          )}
        </WrapRow>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', width: 3, borderRadius: 2 },
  tags: { marginTop: 4 },
});
