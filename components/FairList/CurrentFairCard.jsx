import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import useFairBookings from '../../hooks/booking/useFairBookings';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { findNextBooking, formatCountdown } from '../../utils/appointmentTime';
import { formatFairSchedule } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import { EmployerLogo, HeroAction, HeroCard, Icon, Tag, Text, Touchable, WrapRow } from '../common';
import FairBookingTag from '../Fair/FairBookingTag';

function DetailLine({ icon, text }) {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={14} color="onHeroVariant" />
      <Text variant="bodyMedium" color="onHeroVariant" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

export default function CurrentFairCard({ fair, now, onPress }) {
  const { t } = useTranslation('fairs');
  const { openTab } = useFairNavigation(fair.id);
  const nextBooking = findNextBooking(useFairBookings(fair.id), now);
  const employerCountText = t('employerCount', { count: fair.employerCount });

  return (
    <HeroCard>
      <Touchable onPress={onPress} style={styles.summary}>
        <WrapRow style={styles.tags}>
          <Tag tone="success" icon="radio-button-on" label={t('happeningNow')} />
          <FairBookingTag fair={fair} />
        </WrapRow>
        <Text variant="headlineSmall" color="onHero">
          {fair.name}
        </Text>
        <DetailLine icon="time-outline" text={formatFairSchedule(fair, now)} />
        <DetailLine icon="location-outline" text={joinDetails([fair.venue, employerCountText])} />
        <DetailLine icon="school-outline" text={fair.schoolName} />
      </Touchable>
      {nextBooking && (
        <HeroAction
          leading={<EmployerLogo name={nextBooking.employerName} size={40} />}
          caption={formatCountdown(nextBooking, now)}
          label={joinDetails([nextBooking.employerName, nextBooking.boothCode])}
          onPress={() => openTab(ROUTES.myDay)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Extends the pressable area over the card's padding.
  summary: { gap: 4, margin: -20, padding: 20 },
  tags: { marginBottom: 6 },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailText: { flex: 1 },
});
