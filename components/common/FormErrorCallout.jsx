import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import Callout from './Callout';
import ErrorCallout from './ErrorCallout';

/** Says beside a docked button why `form` cannot be saved, since an invalid field may be off screen. */
export default function FormErrorCallout({ form }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (form.hasFieldError) return <Callout tone="error" title={t('checkFields')} />;
  if (form.submitError) return <ErrorCallout error={form.submitError} />;
  if (isOnline) return null;
  return <Callout tone="warning" icon="cloud-offline-outline" title={t('reconnectToSave')} />;
}
