import { useTranslation } from 'react-i18next';
import { LoadingSkeleton, QueryBoundary, ScreenLayout } from '../components/common';
import SlotForm from '../components/SlotEditor/SlotForm';
import useAccount from '../hooks/account/useAccount';
import { useFairQuery, useSlotsQuery } from '../hooks/queries';

export default function SlotEditorScreen({ route }) {
  const { fairId } = route.params;
  const { t } = useTranslation('recruiter');
  const fairQuery = useFairQuery(fairId);
  const slotsQuery = useSlotsQuery(fairId, useAccount().user.employerId);
  const layoutProps = { title: t('slots.add'), subtitle: fairQuery.data?.name };

  if (fairQuery.data && slotsQuery.data) {
    return <SlotForm fair={fairQuery.data} teamSlots={slotsQuery.data} {...layoutProps} />;
  }
  return (
    <ScreenLayout {...layoutProps}>
      <QueryBoundary
        query={[fairQuery, slotsQuery]}
        errorTitle={t('slots.loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[72, 72, 72, 72, 140]} rowCount={0} />}
      />
    </ScreenLayout>
  );
}
