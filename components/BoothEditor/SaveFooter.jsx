import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import { Button, Callout, ErrorCallout } from '../common';

/** `draft` is the result of useBoothDraft. */
export default function SaveFooter({ draft: { hasChanges, isSaving, saveError, saveChanges } }) {
  const { t } = useTranslation('boothEditor');
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <Callout tone="warning" icon="cloud-offline-outline" title={t('offline')} />}
      {isOnline && hasChanges && <ErrorCallout error={saveError} />}
      <Button
        label={t(hasChanges ? 'save' : 'nothingToSave')}
        disabled={!hasChanges || !isOnline}
        isLoading={isSaving}
        onPress={saveChanges}
      />
    </>
  );
}
