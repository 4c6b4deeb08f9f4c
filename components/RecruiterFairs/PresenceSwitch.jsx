import { useTranslation } from 'react-i18next';
import usePresence from '../../hooks/recruiter/usePresence';
import { SwitchRow } from '../common';

export default function PresenceSwitch({ fairId }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'presence' });
  const { isPresent, restriction, setPresence } = usePresence(fairId);
  const status = restriction ?? (isPresent ? 'listed' : 'unlisted');

  return (
    <SwitchRow
      title={t('title')}
      subtitle={t(`status.${status}`)}
      value={isPresent}
      disabled={restriction !== undefined}
      onChange={setPresence}
    />
  );
}
