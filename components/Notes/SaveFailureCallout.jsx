import { useTranslation } from 'react-i18next';
import useSaveFailure from '../../hooks/offline/useSaveFailure';
import { Callout } from '../common';

/** Warns while the phone refuses to store changes. Otherwise renders `fallback`. */
export default function SaveFailureCallout({ fallback = null }) {
  const { t } = useTranslation('notes');
  const hasSaveFailed = useSaveFailure();

  if (!hasSaveFailed) return fallback;

  return <Callout tone="error" title={t('saveFailed.title')} body={t('saveFailed.body')} />;
}
