import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import { Button, DisabledReason, ErrorCallout } from '../common';

/** A booking step's button, under its `error`. It is disabled offline, with the reason. */
export default function BookingFooter({ error, disabled = false, ...buttonProps }) {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();

  return (
    <>
      {isOnline ? <ErrorCallout error={error} /> : <DisabledReason text={t('offline')} />}
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </>
  );
}
