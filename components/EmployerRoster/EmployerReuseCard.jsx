import { useTranslation } from 'react-i18next';
import useEmployerReuse from '../../hooks/counselor/useEmployerReuse';
import {
  Button,
  ChoiceList,
  EmployerLogo,
  ErrorCallout,
  ListRow,
  RowGroup,
  Sheet,
  TextButton,
} from '../common';

function buildOption({ id, name, logoUrl, industries }) {
  return {
    value: id,
    label: name,
    description: industries[0],
    leading: <EmployerLogo name={name} logoUrl={logoUrl} size={36} />,
  };
}

/** Offers the school's employers that are not among `listedEmployers`, if there are any. */
export default function EmployerReuseCard({ fairId, listedEmployers }) {
  const { t } = useTranslation('employerRoster', { keyPrefix: 'reuse' });
  const reuse = useEmployerReuse(fairId, listedEmployers);
  const { employers, selectedIds } = reuse;

  const footer = (
    <>
      <ErrorCallout error={reuse.error} />
      <Button
        label={t('add', { count: selectedIds.length })}
        disabled={selectedIds.length === 0}
        isLoading={reuse.isAdding}
        onPress={reuse.addSelectedEmployers}
      />
    </>
  );

  return (
    <>
      {employers.length > 0 && (
        <RowGroup>
          <ListRow
            icon="time-outline"
            tone="brand"
            title={t('title')}
            subtitle={t('detail', { count: employers.length })}
            onPress={() => reuse.setIsOpen(true)}
          />
        </RowGroup>
      )}
      <Sheet
        hasOwnList
        visible={reuse.isOpen}
        title={t('sheetTitle')}
        headerAction={
          <TextButton
            label={
              reuse.areAllSelected ? t('selectNone') : t('selectAll', { total: employers.length })
            }
            onPress={reuse.toggleAllEmployers}
          />
        }
        footer={footer}
        onDismiss={() => reuse.setIsOpen(false)}
      >
        <ChoiceList
          isMultiple
          options={employers.map(buildOption)}
          selectedValues={selectedIds}
          onSelect={reuse.toggleEmployer}
        />
      </Sheet>
    </>
  );
}
