import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../services/api/queryKeys';
import { isQueryRetained } from '../../services/offline/queryRetention';
import { showToast } from '../../services/toast';
import { getFairPhase } from '../../utils/fairTime';
import useServices from '../common/useServices';

/** Tells the user once when `directory` exceeds the storage limits, unless `fair` is over. */
export default function useDirectoryStorageWarning(fair, directory) {
  const services = useServices();
  const { t } = useTranslation('fairs');

  const isTooLarge = useMemo(() => {
    if (!fair || !directory) return false;
    const isFairOver = getFairPhase(fair, services.serverClock.getTime()) === 'past';
    return !isFairOver && !isQueryRetained(services, queryKeys.directory(fair.id));
  }, [directory, fair, services]);

  useEffect(() => {
    if (!isTooLarge) return;
    showToast({ tone: 'info', title: t('notStored.title'), body: t('notStored.body') });
  }, [isTooLarge, t]);
}
