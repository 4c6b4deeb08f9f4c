import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IMPORT_FIELDS } from '../../constants/employerImport';
import { ChoiceSheet, ListRow, RowGroup, SectionTitle, Tag } from '../common';

/** `columns` is an array of `{ header, field }`, where a null `field` is not imported. */
export default function ColumnList({ columns, onMapColumn }) {
  const { t } = useTranslation('employerImport');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedColumn, setSelectedColumn] = useState(columns[0]);
  const getFieldLabel = (field) => (field ? t(`fields.${field}`) : t('notImported'));

  function openSheet(column) {
    setSelectedColumn(column);
    setIsSheetOpen(true);
  }

  return (
    <>
      <SectionTitle title={t('columns')} />
      <RowGroup>
        {columns.map((column) => (
          <ListRow
            key={column.header}
            title={column.header}
            trailing={
              <View style={styles.tag}>
                <Tag
                  tone={column.field ? 'brand' : 'neutral'}
                  label={getFieldLabel(column.field)}
                />
              </View>
            }
            onPress={() => openSheet(column)}
          />
        ))}
      </RowGroup>
      <ChoiceSheet
        visible={isSheetOpen}
        title={t('columnSheetTitle', { header: selectedColumn.header })}
        options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: getFieldLabel(value) }))}
        value={selectedColumn.field}
        onChange={(field) => onMapColumn(selectedColumn, field)}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '45%' },
});
