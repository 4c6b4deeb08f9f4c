import { useTranslation } from 'react-i18next';
import { Callout } from '../common';

export default function ExpiredSessionCallout() {
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });

  return <Callout icon="time-outline" title={t('expiredTitle')} body={t('expiredBody')} />;
}
