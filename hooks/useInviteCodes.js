import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  createInviteCodes,
  fetchInviteCodes,
  revokeInviteCode,
} from '../services/api/inviteCodes.service';
import { queryKeys } from '../services/api/queryKeys';
import { showToast } from '../services/toast';
import { getErrorMessage } from '../utils/errorMessages';
import { buildInviteMessage } from '../utils/inviteMessage';
import useAccount from './account/useAccount';
import useApiMutation from './common/useApiMutation';
import useConfirmedMutation from './common/useConfirmedMutation';
import useServices from './common/useServices';
import useSchoolEmployersQuery from './counselor/useSchoolEmployersQuery';

/** Manages the recruiter codes of `employerId` or, without it, the codes for colleagues. */
export default function useInviteCodes(employerId) {
  const { t } = useTranslation('counselor', { keyPrefix: 'invites' });
  const { httpClient, queryClient, system } = useServices();
  const { user, ownerId } = useAccount();
  const { data: employers } = useSchoolEmployersQuery({ enabled: Boolean(employerId) });

  const queryKey = queryKeys.inviteCodes(ownerId, employerId ?? null);
  const codesQuery = useQuery({
    queryKey,
    queryFn: () => fetchInviteCodes(httpClient, { employerId }),
    staleTime: 0,
  });
  const creation = useApiMutation(createInviteCodes, {
    showsErrorInline: true,
    invalidatedKeys: [queryKey],
  });
  const revocation = useConfirmedMutation(revokeInviteCode, {
    invalidatedKeys: [queryKey],
    onSuccess: () => showToast({ title: t('revoked') }),
  });

  return {
    employerName: employers?.find(({ id }) => id === employerId)?.name,
    codesQuery,
    requestRevocation: revocation.requestConfirmation,
    revocationDialogProps: {
      ...revocation.dialogProps,
      title: t('revokeTitle'),
      body: t('revokeBody', { code: revocation.pendingVariables?.code }),
      confirmLabel: t('revokeConfirm'),
    },
    isCreating: creation.isPending,
    creationError: creation.error,
    createCodes: (codeCount) => creation.mutate({ employerId, codeCount }),
    shareCodes: (inviteCodes) =>
      system
        .shareText(buildInviteMessage(inviteCodes, user.schoolName))
        .catch((error) => showToast({ tone: 'error', title: getErrorMessage(error) })),
    refreshLists: () =>
      Promise.all([
        codesQuery.refetch(),
        queryClient.invalidateQueries({ queryKey: queryKeys.recruiters(ownerId, employerId) }),
      ]),
  };
}
