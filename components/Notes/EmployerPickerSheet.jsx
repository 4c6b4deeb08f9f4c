import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmployerLocation } from '../../utils/notes';
import { ChoiceSheet, EmployerLogo } from '../common';

function buildOption(employer) {
  return {
    value: employer.id,
    label: employer.name,
    description: formatEmployerLocation(employer),
    leading: <EmployerLogo name={employer.name} logoUrl={employer.logoUrl} size={36} />,
  };
}

export default function EmployerPickerSheet({ employers, visible, onPick, onDismiss }) {
  const { t } = useTranslation('notes');
  const options = useMemo(() => employers.map(buildOption), [employers]);

  return (
    <ChoiceSheet
      title={t('pickerTitle')}
      visible={visible}
      options={options}
      onChange={onPick}
      onDismiss={onDismiss}
    />
  );
}
