import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  StaleDataCallout,
} from '../components/common';
import CodeList from '../components/InviteCodes/CodeList';
import NewCodesCard from '../components/InviteCodes/NewCodesCard';
import RecruiterList from '../components/InviteCodes/RecruiterList';
import useInviteCodes from '../hooks/useInviteCodes';

export default function InviteCodesScreen({ route }) {
  const employerId = route.params?.employerId;
  const { t } = useTranslation('counselor', { keyPrefix: 'invites' });
  const { codesQuery, ...invites } = useInviteCodes(employerId);

  return (
    <ScreenLayout
      title={employerId ? t('recruitersTitle') : t('colleaguesTitle')}
      subtitle={invites.employerName}
    >
      <QueryBoundary
        query={codesQuery}
        errorTitle={t('loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[200]} rowCount={2} />}
      >
        <ScrollContent onRefresh={invites.refreshLists}>
          <StaleDataCallout query={codesQuery} />
          <NewCodesCard
            invitedRole={employerId ? 'recruiter' : 'counselor'}
            isCreating={invites.isCreating}
            error={invites.creationError}
            onCreate={invites.createCodes}
          />
          <CodeList
            inviteCodes={codesQuery.data}
            onShare={invites.shareCodes}
            onRevoke={invites.requestRevocation}
          />
          {employerId && <RecruiterList employerId={employerId} />}
        </ScrollContent>
      </QueryBoundary>
      <ConfirmDialog {...invites.revocationDialogProps} />
    </ScreenLayout>
  );
}
