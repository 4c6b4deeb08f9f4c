import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import {
  Callout,
  EmptyView,
  LoadingSkeleton,
  QueryBoundary,
  ScrollContent,
  StaleDataCallout,
} from '../components/common';
import FairTabLayout from '../components/Fair/FairTabLayout';
import AppointmentSection from '../components/MyDay/AppointmentSection';
import ShareCalendarButton from '../components/MyDay/ShareCalendarButton';
import UpNextCard from '../components/MyDay/UpNextCard';
import VisitSection from '../components/MyDay/VisitSection';
import ExactAlarmHint from '../components/Reminders/ExactAlarmHint';
import ReminderPermissionCallout from '../components/Reminders/ReminderPermissionCallout';
import useFairId from '../hooks/fair/useFairId';
import useMyDay from '../hooks/useMyDay';

export default function MyDayScreen() {
  const { t } = useTranslation('myDay');
  const fairId = useFairId();
  const scrollViewRef = useAnimatedRef();
  const { fair, appointments, ...day } = useMyDay(fairId);

  function renderDay() {
    return (
      <ScrollContent
        ref={scrollViewRef}
        ScrollComponent={Animated.ScrollView}
        onRefresh={day.refreshDay}
      >
        <StaleDataCallout query={day.freshnessQuery} timezone={fair.timezone} />
        {day.isIncomplete && (
          <Callout
            tone="error"
            title={t('partFailed.title')}
            body={t('partFailed.body')}
            action={{ label: t('common:tryAgain'), onPress: day.refreshDay }}
          />
        )}
        {day.needsSignIn && (
          <Callout
            title={t('sessionExpired.title')}
            body={t('sessionExpired.body')}
            action={{ label: t('sessionExpired.action'), onPress: day.openSignIn }}
          />
        )}
        <UpNextCard fair={fair} appointments={appointments} />
        {day.hasAppointments && <ReminderPermissionCallout />}
        <AppointmentSection fair={fair} appointments={appointments} />
        {day.hasAppointments && <ExactAlarmHint />}
        {day.hasFavorites && (
          <VisitSection
            fairId={fairId}
            visits={day.visits}
            withdrawnFavorites={day.withdrawnFavorites}
            scrollViewRef={scrollViewRef}
          />
        )}
        {day.isEmpty && (
          <EmptyView
            icon="calendar-outline"
            title={t('empty.title')}
            body={t(fair.bookingEnabled ? 'empty.body' : 'empty.bodyWithoutBooking')}
            action={{ label: t('empty.action'), onPress: day.browseEmployers }}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <FairTabLayout
      fairId={fairId}
      headerAction={day.canShareCalendar && <ShareCalendarButton fair={fair} />}
    >
      <QueryBoundary
        query={day.requiredQueries}
        errorTitle={t('dayFailed')}
        skeleton={<LoadingSkeleton blockHeights={[164]} rowCount={4} />}
      >
        {renderDay}
      </QueryBoundary>
    </FairTabLayout>
  );
}
