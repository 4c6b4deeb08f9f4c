import { useTranslation } from 'react-i18next';
import { deleteFair } from '../../services/api/fairSetup.service';
import { showToast } from '../../services/toast';
import { getFairPhase } from '../../utils/fairTime';
import useConfirmedMutation from '../common/useConfirmedMutation';
import useNow from '../common/useNow';
import useReportQuery from './useReportQuery';
import useSetupKeys from './useSetupKeys';

export default function useFairDeletion(fair, onDeleted) {
  const { t } = useTranslation('counselor', { keyPrefix: 'deletion' });
  const phase = getFairPhase(fair, useNow());
  const { data: report } = useReportQuery(fair.id);
  const { requestConfirmation, dialogProps } = useConfirmedMutation(deleteFair, {
    invalidatedKeys: useSetupKeys(fair.id).fairListKeys,
    onSuccess() {
      onDeleted();
      showToast({ title: t('done') });
    },
  });

  function describeConsequence() {
    if (phase === 'past') return t('bodyPast');
    // During the fair, `bookingCount` includes past bookings, which are not cancelled.
    if (phase === 'current' || !report) return t('bodyUnknown');
    return t('bodyUpcoming', { count: report.bookingCount });
  }

  return {
    requestDeletion: () => requestConfirmation({ fairId: fair.id }),
    dialogProps: {
      ...dialogProps,
      title: t('title', { name: fair.name }),
      body: describeConsequence(),
      confirmLabel: t('action'),
    },
  };
}
