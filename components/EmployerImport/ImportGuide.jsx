import { useTranslation } from 'react-i18next';
import useFileShare from '../../hooks/common/useFileShare';
import { IMPORT_TEMPLATE_PATH } from '../../services/api/employerRoster.service';
import { Button, ListRow, RowGroup, SectionTitle } from '../common';

export default function ImportGuide() {
  const { t } = useTranslation('employerImport', { keyPrefix: 'guide' });
  const fileShare = useFileShare();

  function shareTemplate() {
    const fileName = t('templateFileName');
    fileShare.mutate({ path: IMPORT_TEMPLATE_PATH, fileName, mimeType: 'text/csv' });
  }

  return (
    <>
      <SectionTitle title={t('title')} />
      <RowGroup>
        <ListRow icon="grid-outline" title={t('sourceTitle')} subtitle={t('sourceBody')} />
        <ListRow icon="eye-outline" title={t('previewTitle')} subtitle={t('previewBody')} />
        <ListRow icon="refresh-outline" title={t('repeatTitle')} subtitle={t('repeatBody')} />
      </RowGroup>
      <SectionTitle title={t('templateTitle')} />
      <Button
        isCompact
        variant="outlined"
        icon="share-outline"
        label={t('shareTemplate')}
        isLoading={fileShare.isPending}
        onPress={shareTemplate}
      />
    </>
  );
}
