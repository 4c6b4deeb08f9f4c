import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import useFileShare from '../../hooks/common/useFileShare';
import useIsOnline from '../../hooks/common/useIsOnline';
import { describeBookingsCsv, describeResumesZip } from '../../services/api/exports.service';
import { countSharedResumes } from '../../utils/candidates';
import { Callout, ErrorCallout, IconButton, ListRow, RowGroup, Sheet } from '../common';

/** Its sheet stays open during an export, because iOS drops a share sheet while one closes. */
export default function ExportButton({ fair, bookings }) {
  const { colors } = useTheme();
  const { t } = useTranslation('recruiter', { keyPrefix: 'export' });
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending, variables, error } = useFileShare({ showsErrorInline: isOpen });

  function getRowProps(name, count, download) {
    const isAvailable = isOnline && count > 0;
    const isDownloading = isPending && variables.path === download.path;
    return {
      title: t(name),
      subtitle: t(`${name}Detail`, { count }),
      tone: isAvailable ? 'brand' : 'neutral',
      trailing: isDownloading && <ActivityIndicator aria-hidden color={colors.primary} />,
      hasChevron: isAvailable && !isDownloading,
      'aria-busy': isDownloading,
      disabled: !isAvailable || isPending,
      onPress: () => mutate(download),
    };
  }

  return (
    <>
      <IconButton icon="share-outline" label={t('title')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('title')} onDismiss={() => setIsOpen(false)}>
        {isOnline ? (
          <ErrorCallout error={error} />
        ) : (
          <Callout tone="warning" icon="cloud-offline-outline" title={t('offline')} />
        )}
        <RowGroup>
          <ListRow
            icon="grid-outline"
            {...getRowProps('bookingsCsv', bookings.length, describeBookingsCsv(fair))}
          />
          <ListRow
            icon="documents-outline"
            {...getRowProps('resumesZip', countSharedResumes(bookings), describeResumesZip(fair))}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
