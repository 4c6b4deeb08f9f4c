import { useTranslation } from 'react-i18next';
import { formatAffiliation } from '../../utils/accountText';
import { InitialsAvatar, ListRow, Text } from '../common';

/** `reader` is someone who can open the résumé or, with `openedAtText`, who did. */
export default function ReaderRow({ reader, openedAtText }) {
  const { t } = useTranslation('profile');
  const { displayName, organizationName } = reader;

  return (
    <ListRow
      leading={<InitialsAvatar name={displayName ?? organizationName} />}
      title={displayName ?? t('access.deletedAccount')}
      subtitle={formatAffiliation(reader, organizationName)}
    >
      {Boolean(openedAtText) && (
        <Text isTabular variant="bodySmall" color="onSurfaceVariant">
          {openedAtText}
        </Text>
      )}
    </ListRow>
  );
}
