import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, SCREEN_MARGIN } from '../../constants/theme';
import useEmployerFilters from '../../hooks/fair/useEmployerFilters';
import { listActiveFilters } from '../../utils/employerFilters';
import { formatGroupValue } from '../../utils/employerLabels';
import { FilterChip, IconButton, SearchField } from '../common';

// The chips scroll sideways, so the toolbar keeps its height however many filters are active.
function ActiveFilterChips() {
  const { t } = useTranslation('employers');
  const { filters, toggleValue, setFavoritesOnly } = useEmployerFilters();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label={t('filters.favorites')}
        icon={filters.isFavoritesOnly ? 'star' : 'star-outline'}
        isSelected={filters.isFavoritesOnly}
        onPress={() => setFavoritesOnly(!filters.isFavoritesOnly)}
      />
      {listActiveFilters(filters).map(({ group, value }) => {
        const label = formatGroupValue(group, value);
        return (
          <FilterChip
            key={`${group}/${value}`}
            isSelected
            role="button"
            aria-checked={undefined}
            aria-label={t('filters.remove', { label })}
            icon="close"
            label={label}
            onPress={() => toggleValue(group, value)}
          />
        );
      })}
    </ScrollView>
  );
}

export default function EmployerToolbar({ searchText, onChangeSearchText, onOpenFilters }) {
  const { colors } = useTheme();
  const { t } = useTranslation('employers');

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={onChangeSearchText}
          style={styles.searchField}
        />
        <IconButton
          isPlain
          icon="options-outline"
          color="onPrimary"
          label={t('filters.title')}
          onPress={onOpenFilters}
          style={[styles.filterButton, { backgroundColor: colors.primary }]}
        />
      </View>
      <ActiveFilterChips />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 6, paddingTop: 4, paddingBottom: 2 },
  searchRow: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  searchField: { flex: 1 },
  filterButton: { width: 48, height: 'auto', borderRadius: CONTROL_RADIUS },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
