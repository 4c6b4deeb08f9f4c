import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  FileField,
  LoadingSkeleton,
  ScreenLayout,
  ScrollContent,
} from '../components/common';
import ImportFooter from '../components/EmployerImport/ImportFooter';
import ImportGuide from '../components/EmployerImport/ImportGuide';
import ImportPreview from '../components/EmployerImport/ImportPreview';
import { MAX_SPREADSHEET_BYTES } from '../constants/limits';
import useEmployerImport from '../hooks/useEmployerImport';
import { getErrorMessage } from '../utils/errorMessages';
import { formatFileSize } from '../utils/text';

export default function EmployerImportScreen({ route }) {
  const { t } = useTranslation('employerImport');
  const employerImport = useEmployerImport(route.params.fairId);
  const { settings, report, previewError } = employerImport;
  const isReadingFile = settings !== null && !report && !previewError;

  function getFileDetail() {
    if (report?.rowCount > 0) return t('rowCount', { count: report.rowCount });
    if (settings) return formatFileSize(settings.file.size);
    return t('formats', { size: formatFileSize(MAX_SPREADSHEET_BYTES) });
  }

  const retryAction = { label: t('common:tryAgain'), onPress: employerImport.retryPreview };
  const previewErrorCallout = previewError && (
    <Callout
      tone="error"
      title={getErrorMessage(previewError)}
      action={previewError.isRetryable ? retryAction : undefined}
    />
  );

  function renderFooter() {
    if (!report) {
      return (
        <Button label={t('choose')} isLoading={isReadingFile} onPress={employerImport.chooseFile} />
      );
    }
    // The report on screen predates the latest settings, so it must not be imported.
    if (previewError) return previewErrorCallout;
    return (
      <ImportFooter
        report={report}
        disabledReason={employerImport.disabledReason}
        error={employerImport.importError}
        isImporting={employerImport.isImporting}
        onImport={employerImport.startImport}
      />
    );
  }

  return (
    <ScreenLayout title={t('title')} footer={renderFooter()}>
      <ScrollContent>
        <FileField
          icon="grid-outline"
          fileName={settings?.file.name}
          detail={getFileDetail()}
          onPress={employerImport.chooseFile}
        />
        {report ? (
          <ImportPreview
            report={report}
            dayLabel={settings.dayLabel}
            onChooseDay={employerImport.chooseDay}
            onMapColumn={employerImport.mapColumn}
          />
        ) : (
          <>
            {previewErrorCallout}
            {isReadingFile ? <LoadingSkeleton blockHeights={[78]} /> : <ImportGuide />}
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
