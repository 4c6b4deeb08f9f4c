import { useTranslation } from 'react-i18next';
import { EmptyView, ScreenLayout } from '../components/common';
import FairCard from '../components/Fair/FairCard';
import HomeHeader from '../components/Home/HomeHeader';
import OwnFairList from '../components/Home/OwnFairList';
import PresenceSwitch from '../components/RecruiterFairs/PresenceSwitch';
import { ROUTES } from '../constants/routes';
import useAccount from '../hooks/account/useAccount';

export default function RecruiterFairsScreen({ navigation }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'home' });
  const { employerName } = useAccount().user;

  return (
    <ScreenLayout header={<HomeHeader title={t('title')} />}>
      <OwnFairList
        emptyView={
          <EmptyView
            icon="calendar-outline"
            title={t('emptyTitle')}
            body={t('emptyBody', { employerName })}
          />
        }
        renderFair={(fair, phase) => (
          <FairCard
            fair={fair}
            phase={phase}
            onPress={() => navigation.navigate(ROUTES.recruiterConsole, { fairId: fair.id })}
          >
            {phase !== 'past' && <PresenceSwitch fairId={fair.id} />}
          </FairCard>
        )}
      />
    </ScreenLayout>
  );
}
