import { useTranslation } from 'react-i18next';
import useEmployerWithdrawal from '../../hooks/counselor/useEmployerWithdrawal';
import { Button, ConfirmDialog } from '../common';

export default function WithdrawButton({ fairId, employer, onWithdrawn }) {
  const { t } = useTranslation('employerRoster');
  const { requestWithdrawal, dialogProps } = useEmployerWithdrawal(fairId, employer, onWithdrawn);

  return (
    <>
      <Button isCompact tone="error" label={t('withdrawal.action')} onPress={requestWithdrawal} />
      <ConfirmDialog {...dialogProps} />
    </>
  );
}
