import { useTranslation } from 'react-i18next';
import { withdrawEmployer } from '../../services/api/employerRoster.service';
import { showToast } from '../../services/toast';
import { getStartTime } from '../../utils/appointmentTime';
import useConfirmedMutation from '../common/useConfirmedMutation';
import useNow from '../common/useNow';
import { useSlotsQuery } from '../queries';
import useSetupKeys from './useSetupKeys';

function countFutureBookings(slots, now) {
  return slots
    .filter((slot) => getStartTime(slot) > now)
    .reduce((sum, slot) => sum + slot.bookedCount, 0);
}

export default function useEmployerWithdrawal(fairId, { id: employerId, name }, onWithdrawn) {
  const { t } = useTranslation('employerRoster', { keyPrefix: 'withdrawal' });
  const now = useNow();
  const { data: slots } = useSlotsQuery(fairId, employerId);
  const { requestConfirmation, dialogProps } = useConfirmedMutation(withdrawEmployer, {
    invalidatedKeys: useSetupKeys(fairId).rosterKeys,
    onSuccess() {
      onWithdrawn();
      showToast({ title: t('done', { name }) });
    },
  });

  return {
    requestWithdrawal: () => requestConfirmation({ fairId, employerId }),
    dialogProps: {
      ...dialogProps,
      title: t('title', { name }),
      body: slots ? t('body', { count: countFutureBookings(slots, now) }) : t('bodyUnknown'),
      confirmLabel: t('confirm'),
    },
  };
}
