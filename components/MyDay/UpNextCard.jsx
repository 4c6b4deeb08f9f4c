import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useNow from '../../hooks/common/useNow';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { findNextBooking, formatCountdown } from '../../utils/appointmentTime';
import { formatTimestamp } from '../../utils/fairTime';
import { isOnFloorPlan } from '../../utils/planGeometry';
import { formatBooth } from '../../utils/text';
import { HeroAction, HeroCard, Icon, Text } from '../common';

/** Renders nothing once every one of `appointments` is over. */
export default function UpNextCard({ fair, appointments }) {
  const { t } = useTranslation('myDay');
  const { openEmployer, showOnMap } = useFairNavigation(fair.id);
  const now = useNow();
  const bookings = appointments.map(({ booking }) => booking);
  const nextBooking = findNextBooking(bookings, now);

  if (!nextBooking) return null;

  const { employer } = appointments[bookings.indexOf(nextBooking)];
  const { boothCode, name: employerName } = employer;
  const { recruiterName, startsAt } = nextBooking;
  const mapLabel = boothCode ? t('showBoothOnMap', { boothCode }) : t('showOnMap');
  const { icon, label, openTarget } = isOnFloorPlan(fair, employer)
    ? { icon: 'map-outline', label: mapLabel, openTarget: showOnMap }
    : { icon: 'location-outline', label: formatBooth(boothCode), openTarget: openEmployer };

  return (
    <HeroCard>
      <View accessible>
        <Text variant="bodySmall" color="onHeroVariant">
          {formatCountdown(nextBooking, now)}
        </Text>
        <Text variant="headlineLarge" color="onHero" isTabular>
          {formatTimestamp(startsAt, fair.timezone, now)}
        </Text>
        <Text variant="bodyMedium" color="onHeroVariant">
          {recruiterName ? t('withRecruiter', { employerName, recruiterName }) : employerName}
        </Text>
      </View>
      <HeroAction
        leading={<Icon name={icon} size={18} color="onHero" />}
        label={label}
        onPress={() => openTarget(employer.id)}
      />
    </HeroCard>
  );
}
