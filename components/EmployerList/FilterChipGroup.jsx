import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFilterOptions from '../../hooks/fair/useFilterOptions';
import { joinDetails } from '../../utils/text';
import { FilterChip, Text, TextButton, WrapRow } from '../common';

const PREVIEW_OPTION_COUNT = 5;

/** Shows the first options of `group` and the selected ones. `onShowAll` opens the full list. */
export default function FilterChipGroup({ group, directory, searchResults, onShowAll }) {
  const { t } = useTranslation('employers');
  const { options, toggleOption } = useFilterOptions({ group, directory, searchResults });
  const visibleOptions = options.filter(
    (option, index) => index < PREVIEW_OPTION_COUNT || option.isSelected,
  );

  if (options.length === 0) return null;

  return (
    <View style={styles.group}>
      <Text role="heading" variant="titleMedium">
        {t(`filters.groups.${group}`)}
      </Text>
      <WrapRow style={styles.chips}>
        {visibleOptions.map(({ value, label, count, isSelected }) => (
          <FilterChip
            key={value}
            aria-label={t('filters.option', { label, count })}
            icon={isSelected ? 'checkmark' : undefined}
            label={joinDetails([label, String(count)])}
            isSelected={isSelected}
            onPress={() => toggleOption(value)}
          />
        ))}
        {visibleOptions.length < options.length && (
          <TextButton
            label={t('showAll', { count: options.length })}
            onPress={onShowAll}
            style={styles.showAll}
          />
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  // The touch target of a chip already separates the rows.
  chips: { rowGap: 0 },
  showAll: { paddingHorizontal: 8 },
});
