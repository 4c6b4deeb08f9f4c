import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBooth, joinDetails } from '../../utils/text';
import { EmployerLogo, ListRow, SwitchTrack, Touchable } from '../common';

export default function RosterRow({ employer, isBookingEnabled, onChangeBooking, onPress }) {
  const { t } = useTranslation('employerRoster');
  const { id, name, logoUrl, boothCode, industries } = employer;

  return (
    <ListRow
      leading={<EmployerLogo name={name} logoUrl={logoUrl} size={40} />}
      title={name}
      subtitle={joinDetails([formatBooth(boothCode), industries[0]])}
      onPress={() => onPress(id)}
      action={
        <Touchable
          role="switch"
          aria-label={t('bookingSwitch', { name })}
          aria-checked={isBookingEnabled}
          onPress={() => onChangeBooking(id, !isBookingEnabled)}
          style={styles.switch}
        >
          <SwitchTrack value={isBookingEnabled} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { padding: 10 },
});
