import { useTranslation } from 'react-i18next';
import CandidateDetails from '../components/Candidate/CandidateDetails';
import {
  Button,
  ConfirmDialog,
  DisabledReason,
  EmptyView,
  ErrorCallout,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  StaleDataCallout,
} from '../components/common';
import useIsOnline from '../hooks/common/useIsOnline';
import useCandidate from '../hooks/useCandidate';

export default function CandidateScreen({ route }) {
  const { t } = useTranslation('recruiter');
  const isOnline = useIsOnline();
  const candidate = useCandidate(route.params);
  const { fair, booking, fairQuery, bookingsQuery, evaluation } = candidate;

  const footer = booking && (evaluation.isDirty || !isOnline) && (
    <>
      {isOnline ? (
        <ErrorCallout error={evaluation.saveError} />
      ) : (
        <DisabledReason text={t('candidate.offline')} />
      )}
      {evaluation.isDirty && (
        <Button
          label={t('evaluation.save')}
          disabled={!isOnline || evaluation.isTooLong}
          isLoading={evaluation.isSaving}
          onPress={evaluation.requestSave}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title={t('candidate.title')} subtitle={fair?.name} footer={footer}>
      <QueryBoundary
        query={[fairQuery, bookingsQuery]}
        errorTitle={t('candidate.loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[204, 44, 220]} rowCount={0} />}
      >
        <ScrollContent onRefresh={bookingsQuery.refetch}>
          <StaleDataCallout query={bookingsQuery} timezone={fair?.timezone} />
          {booking ? (
            <CandidateDetails candidate={candidate} />
          ) : (
            <EmptyView
              icon="person-outline"
              title={t('candidate.missingTitle')}
              body={t('candidate.missingBody')}
            />
          )}
        </ScrollContent>
      </QueryBoundary>
      <ConfirmDialog {...candidate.attendanceDialogProps} />
      <ConfirmDialog {...candidate.cancellationDialogProps} />
      <ConfirmDialog {...evaluation.replaceDialogProps} />
      <ConfirmDialog {...evaluation.discardDialogProps} />
    </ScreenLayout>
  );
}
