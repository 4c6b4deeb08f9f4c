import { useTranslation } from 'react-i18next';
import Callout from './Callout';
import ErrorCallout from './ErrorCallout';

/** Says beside a docked button why `form` was not saved, since the invalid field may be off screen. */
export default function FormErrorCallout({ form }) {
  const { t } = useTranslation();

  if (form.hasFieldError) return <Callout tone="error" title={t('checkFields')} />;
  return <ErrorCallout error={form.submitError} />;
}
