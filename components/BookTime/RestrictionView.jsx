import { useTranslation } from 'react-i18next';
import { MAX_BOOKINGS_PER_FAIR } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { EmptyView, ScrollContent } from '../common';

// A restriction without a `tab` is one that Sign in or Profile lifts.
const RESTRICTIONS = {
  withdrawn: { icon: 'exit-outline', tab: ROUTES.employerList },
  fairOver: { icon: 'flag-outline', tab: ROUTES.notes },
  disabled: { icon: 'walk-outline', tab: ROUTES.employerList },
  staff: { icon: 'school-outline', tab: ROUTES.employerList },
  signedOut: { icon: 'person-outline' },
  noResume: { icon: 'document-text-outline' },
  started: { icon: 'time-outline', tab: ROUTES.myDay },
  limitReached: { icon: 'calendar-outline', tab: ROUTES.myDay },
};

export default function RestrictionView({ fairId, employerId, restriction }) {
  const { t } = useTranslation('booking', { keyPrefix: `restrictions.${restriction}` });
  const { openTab, startBooking } = useFairNavigation(fairId);
  const { icon, tab } = RESTRICTIONS[restriction];

  return (
    <ScrollContent>
      <EmptyView
        icon={icon}
        title={t('title', { limit: MAX_BOOKINGS_PER_FAIR })}
        body={t('body')}
        action={{
          label: t('action'),
          onPress: () => (tab ? openTab(tab) : startBooking(employerId)),
        }}
      />
    </ScrollContent>
  );
}
