import { useTranslation } from 'react-i18next';
import useFileShare from '../../hooks/common/useFileShare';
import { IconButton } from '../common';

export default function ShareCalendarButton({ fair }) {
  const { t } = useTranslation('myDay');
  const { mutate: shareFile, isPending } = useFileShare();
  const calendarFile = {
    path: `/fairs/${fair.id}/calendar.ics`,
    fileName: `${fair.name}.ics`,
    mimeType: 'text/calendar',
  };

  return (
    <IconButton
      icon="share-outline"
      label={t('shareCalendar')}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => shareFile(calendarFile)}
    />
  );
}
