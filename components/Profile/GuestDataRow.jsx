import { useTranslation } from 'react-i18next';
import useGuestData from '../../hooks/account/useGuestData';
import { ListRow, RowGroup } from '../common';

export default function GuestDataRow() {
  const { t } = useTranslation('account', { keyPrefix: 'guestData' });
  const { summary, openPrompt } = useGuestData();

  if (!summary) return null;

  return (
    <RowGroup>
      <ListRow
        icon="download-outline"
        tone="brand"
        title={t('rowTitle')}
        subtitle={t('rowSubtitle', { summary })}
        onPress={openPrompt}
      />
    </RowGroup>
  );
}
