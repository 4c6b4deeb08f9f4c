import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/common/useNow';
import { useFairQuery } from '../../hooks/queries';
import { formatFairSchedule } from '../../utils/fairTime';
import { ScreenLayout } from '../common';
import InboxButton from '../Inbox/InboxButton';

/** The frame of a Fair home tab. `headerAction` replaces the bell. */
export default function FairTabLayout({ fairId, headerAction, ...layoutProps }) {
  const { t } = useTranslation('fairs');
  const { data: fair } = useFairQuery(fairId);
  const now = useNow();

  return (
    <ScreenLayout
      title={fair?.name ?? t('untitled')}
      subtitle={fair && formatFairSchedule(fair, now)}
      headerAction={headerAction || <InboxButton fairId={fairId} />}
      {...layoutProps}
    />
  );
}
