import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../services/api/accounts.service';
import useApiMutation from '../common/useApiMutation';
import useAccount from './useAccount';
import useSessionEnd from './useSessionEnd';

export default function useAccountDeletion() {
  const { t } = useTranslation('profile');
  const { user } = useAccount();
  const leaveAccount = useSessionEnd();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  const mutation = useApiMutation(deleteAccount, {
    onSuccess: () => leaveAccount(t('deletion.done')),
    onError: closeDialog,
  });

  return {
    requestDeletion: () => setIsConfirming(true),
    deletionDialogProps: {
      visible: isConfirming && user !== null,
      title: t('deletion.title'),
      body: t('deletion.body', { context: user?.role }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      isLoading: mutation.isPending,
      onConfirm: () => mutation.mutate(),
      onDismiss: closeDialog,
    },
  };
}
