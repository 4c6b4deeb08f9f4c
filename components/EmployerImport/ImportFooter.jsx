import { useTranslation } from 'react-i18next';
import { countChangedEmployers } from '../../utils/importPreview';
import { Button, DisabledReason, ErrorCallout } from '../common';

export default function ImportFooter({ report, disabledReason, error, isImporting, onImport }) {
  const { t } = useTranslation('employerImport');
  const isDisabled = disabledReason !== undefined;
  const { invalidCount } = report;
  const count = countChangedEmployers(report);
  const label = t(invalidCount > 0 ? 'submitValidRows' : 'submit', { count, invalidCount });

  return (
    <>
      <ErrorCallout error={error} />
      {isDisabled && <DisabledReason text={t(`disabledReasons.${disabledReason}`)} />}
      <Button
        label={isDisabled ? t('title') : label}
        disabled={isDisabled}
        isLoading={isImporting}
        onPress={onImport}
      />
    </>
  );
}
