import { useTranslation } from 'react-i18next';
import useFairDeletion from '../../hooks/counselor/useFairDeletion';
import { Button, ConfirmDialog } from '../common';

export default function DeleteFairButton({ fair, onDeleted }) {
  const { t } = useTranslation('counselor');
  const { requestDeletion, dialogProps } = useFairDeletion(fair, onDeleted);

  return (
    <>
      <Button
        isCompact
        tone="error"
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={requestDeletion}
      />
      <ConfirmDialog {...dialogProps} />
    </>
  );
}
