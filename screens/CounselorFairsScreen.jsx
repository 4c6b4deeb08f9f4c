import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, EmptyView, ScreenLayout } from '../components/common';
import FairCard from '../components/Fair/FairCard';
import HomeHeader from '../components/Home/HomeHeader';
import OwnFairList from '../components/Home/OwnFairList';
import { ROUTES } from '../constants/routes';

export default function CounselorFairsScreen({ navigation }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'home' });
  const openFairEditor = () => navigation.navigate(ROUTES.fairEditor);

  const footer = (
    <ButtonRow>
      <Button
        isCompact
        variant="outlined"
        label={t('inviteColleague')}
        onPress={() => navigation.navigate(ROUTES.inviteCodes)}
      />
      <Button isCompact icon="add" label={t('newFair')} onPress={openFairEditor} />
    </ButtonRow>
  );

  return (
    <ScreenLayout header={<HomeHeader title={t('title')} />} footer={footer}>
      <OwnFairList
        emptyView={
          <EmptyView
            icon="calendar-outline"
            title={t('emptyTitle')}
            body={t('emptyBody')}
            action={{ label: t('emptyAction'), onPress: openFairEditor }}
          />
        }
        renderFair={(fair, phase) => (
          <FairCard
            fair={fair}
            phase={phase}
            onPress={() => navigation.navigate(ROUTES.counselorConsole, { fairId: fair.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
