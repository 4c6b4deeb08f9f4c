import { useTranslation } from 'react-i18next';
import useFilterOptions from '../../hooks/fair/useFilterOptions';
import { ChoiceList, Text } from '../common';

/** The page of the filter sheet that lists every option of `group`, with a search field. */
export default function FilterOptionList({ group, directory, searchResults }) {
  const { t } = useTranslation('employers');
  const { options, selectedValues, toggleOption } = useFilterOptions({
    group,
    directory,
    searchResults,
  });
  const choices = options.map(({ value, label, count }) => ({
    value,
    label,
    description: t('fairs:employerCount', { count }),
  }));

  return (
    <>
      {group === 'majors' && (
        <Text variant="bodyMedium" color="onSurfaceMuted">
          {t('filters.majorsHint')}
        </Text>
      )}
      <ChoiceList
        isMultiple
        options={choices}
        selectedValues={selectedValues}
        getSearchText={(choice) => choice.label}
        onSelect={toggleOption}
      />
    </>
  );
}
