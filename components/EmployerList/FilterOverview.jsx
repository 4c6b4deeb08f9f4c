import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import useEmployerFilters from '../../hooks/fair/useEmployerFilters';
import useFairFavorites from '../../hooks/fair/useFairFavorites';
import useFairId from '../../hooks/fair/useFairId';
import { filterEmployers } from '../../utils/employerFilters';
import { joinDetails } from '../../utils/text';
import { ListRow, SwitchRow } from '../common';
import FilterChipGroup from './FilterChipGroup';

const CHIP_GROUPS = ['positionTypes', 'industries', 'workAuthorizations'];

/** The first page of the filter sheet. */
export default function FilterOverview({ directory, searchResults, onOpenGroup }) {
  const { t } = useTranslation('employers');
  const { filters, setFavoritesOnly } = useEmployerFilters();
  const favorites = useFairFavorites(useFairId());
  const favoriteResults = filterEmployers(
    searchResults,
    { ...filters, isFavoritesOnly: true },
    favorites,
  );

  return (
    <>
      {CHIP_GROUPS.map((group) => (
        <FilterChipGroup
          key={group}
          group={group}
          directory={directory}
          searchResults={searchResults}
          onShowAll={() => onOpenGroup(group)}
        />
      ))}
      <View>
        <Divider bold />
        <ListRow
          icon="school-outline"
          title={t('filters.groups.majors')}
          subtitle={joinDetails(filters.majors) || t('filters.anyMajor')}
          onPress={() => onOpenGroup('majors')}
        />
        <Divider bold />
        <SwitchRow
          icon="star-outline"
          title={t('filters.favoritesOnly')}
          subtitle={t('fairs:employerCount', { count: favoriteResults.length })}
          value={filters.isFavoritesOnly}
          onChange={setFavoritesOnly}
        />
      </View>
    </>
  );
}
