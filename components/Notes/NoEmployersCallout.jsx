import { useTranslation } from 'react-i18next';
import { Callout } from '../common';

/** Says why "New note" is disabled. */
export default function NoEmployersCallout({ directoryQuery }) {
  const { t } = useTranslation('notes');
  const { status, isError, refetch } = directoryQuery;

  return (
    <Callout
      tone={isError ? 'warning' : 'info'}
      title={t(`noEmployers.${status}`)}
      action={isError && { label: t('common:tryAgain'), onPress: () => refetch() }}
    />
  );
}
