import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPREADSHEET_MIME_TYPES } from '../constants/employerImport';
import { MAX_SPREADSHEET_BYTES } from '../constants/limits';
import { ROUTES } from '../constants/routes';
import { importEmployers } from '../services/api/employerRoster.service';
import { showToast } from '../services/toast';
import { assignColumn, countChangedEmployers, getDisabledReason } from '../utils/importPreview';
import useApiMutation from './common/useApiMutation';
import useFilePicker from './common/useFilePicker';
import useSetupKeys from './counselor/useSetupKeys';

export default function useEmployerImport(fairId) {
  const navigation = useNavigation();
  const { t } = useTranslation('employerImport');
  const pickFile = useFilePicker({
    mimeTypes: SPREADSHEET_MIME_TYPES,
    maxBytes: MAX_SPREADSHEET_BYTES,
  });
  const [settings, setSettings] = useState(null);
  // Kept apart from the mutation, so that the last preview stays while the next one loads.
  const [report, setReport] = useState(null);
  const previewMutation = useApiMutation(importEmployers, { showsErrorInline: true });
  const importMutation = useApiMutation(importEmployers, {
    showsErrorInline: true,
    invalidatedKeys: useSetupKeys(fairId).rosterKeys,
  });

  function requestPreview(newSettings) {
    if (importMutation.isPending) return;
    if (newSettings.file !== settings?.file) setReport(null);
    setSettings(newSettings);
    importMutation.reset();
    // Only the latest call's callback runs, so a slow earlier preview cannot replace this one.
    previewMutation.mutate(
      { fairId, ...newSettings, dryRun: true },
      { onSuccess: (preview) => setReport(preview) },
    );
  }

  async function chooseFile() {
    const file = await pickFile();
    if (file) requestPreview({ file, columnMapping: {}, dayLabel: undefined });
  }

  function handleImportResult(result) {
    if (result.applied) {
      navigation.popTo(ROUTES.employerRoster, { fairId });
      showToast({ title: t('imported', { count: countChangedEmployers(result) }) });
    } else {
      requestPreview(settings);
      showToast({ tone: 'error', title: t('notApplied') });
    }
  }

  function findDisabledReason() {
    if (previewMutation.isPending) return 'checking';
    return report ? getDisabledReason(report, settings) : undefined;
  }

  return {
    settings,
    report,
    previewError: previewMutation.error,
    importError: importMutation.error,
    isImporting: importMutation.isPending,
    disabledReason: findDisabledReason(),
    chooseFile,
    chooseDay: (dayLabel) => requestPreview({ ...settings, dayLabel }),
    mapColumn: (column, field) => requestPreview(assignColumn(settings, column, field)),
    retryPreview: () => requestPreview(settings),
    startImport: () =>
      importMutation.mutate(
        { fairId, ...settings, skipInvalidRows: report.invalidCount > 0 },
        { onSuccess: handleImportResult },
      ),
  };
}
