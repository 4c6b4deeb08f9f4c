import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import { Button, Callout, ErrorCallout } from '../common';

/** Submits `form`, with the reason why it failed or would fail directly above it. */
export default function AuthSubmitButton({ form, label }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorCallout error={form.submitError} />
      {!isOnline && !form.submitError && (
        <Callout tone="warning" icon="cloud-offline-outline" title={t('offline')} />
      )}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
