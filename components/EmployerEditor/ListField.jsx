import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { getListItems } from '../../utils/employerForm';
import { FilterChip, IconButton, TextButton, TextField, WrapRow } from '../common';

const COLLAPSED_ITEM_COUNT = 8;

/** Edits `{ items, draft }`. Items are added one at a time, so an item can contain commas. */
export default function ListField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation('employerRoster', { keyPrefix: 'editor' });
  const [isExpanded, setIsExpanded] = useState(false);
  const { items, draft } = value;
  // Showing the end of the list keeps a newly added item visible.
  const visibleItems = isExpanded ? items : items.slice(-COLLAPSED_ITEM_COUNT);

  const addDraft = () => onChange({ items: getListItems(value), draft: '' });
  const removeItem = (removedItem) =>
    onChange({ items: items.filter((item) => item !== removedItem), draft });

  return (
    <View style={styles.field}>
      <TextField
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        submitBehavior={draft === '' ? 'blurAndSubmit' : 'submit'}
        value={draft}
        onChangeText={(text) => onChange({ items, draft: text })}
        onSubmitEditing={addDraft}
        trailing={
          draft !== '' && (
            <IconButton
              isPlain
              color="primary"
              icon="add-circle"
              label={t('addItem', { label: fieldProps.label })}
              onPress={addDraft}
            />
          )
        }
        {...fieldProps}
      />
      {items.length > 0 && (
        <WrapRow style={styles.chips}>
          {visibleItems.map((item) => (
            <FilterChip
              key={item}
              isSelected
              role="button"
              aria-checked={undefined}
              aria-label={t('removeItem', { item })}
              icon="close"
              label={item}
              onPress={() => removeItem(item)}
            />
          ))}
          {visibleItems.length < items.length && (
            <TextButton
              label={t('showAllItems', { total: items.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  chips: { rowGap: 0 },
});
