import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../services/api/queryKeys';
import useServices from '../common/useServices';

/**
 * Returns `{ params, employerName }` when this screen was opened on the way to an employer's slots,
 * and null otherwise. `params` are those of the bookTime route.
 */
export default function useBookingDetour() {
  const { fairId, employerId } = useRoute().params ?? {};
  const { queryClient } = useServices();
  const { t } = useTranslation('account');

  if (!employerId) return null;

  const directory = queryClient.getQueryData(queryKeys.directory(fairId));
  const employer = directory?.find(({ id }) => id === employerId);
  return { params: { fairId, employerId }, employerName: employer?.name ?? t('unnamedEmployer') };
}
