import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../services/api/queryKeys';
import { removeRecruiter } from '../../services/api/recruiters.service';
import { showToast } from '../../services/toast';
import useAccount from '../account/useAccount';
import useConfirmedMutation from '../common/useConfirmedMutation';
import useRecruitersQuery from '../recruiter/useRecruitersQuery';

export default function useEmployerRecruiters(employerId) {
  const { t } = useTranslation('counselor', { keyPrefix: 'invites' });
  const { ownerId } = useAccount();
  const removal = useConfirmedMutation(removeRecruiter, {
    invalidatedKeys: [queryKeys.recruiters(ownerId, employerId)],
    onSuccess: () => showToast({ title: t('removed') }),
  });

  return {
    recruitersQuery: useRecruitersQuery(employerId),
    requestRemoval: ({ id, displayName }) =>
      removal.requestConfirmation({ recruiterId: id, displayName }),
    removalDialogProps: {
      ...removal.dialogProps,
      title: t('removeTitle', { name: removal.pendingVariables?.displayName }),
      body: t('removeBody'),
      confirmLabel: t('removeConfirm'),
    },
  };
}
