import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import useSearchText from '../../hooks/common/useSearchText';
import { filterByText } from '../../utils/textSearch';
import ChoiceRow from './ChoiceRow';
import NoMatchView from './NoMatchView';
import SearchField from './SearchField';
import VirtualList from './VirtualList';

/** A searchable list of ChoiceRow options, for a Sheet with `hasOwnList`. */
export default function ChoiceList({
  options,
  selectedValues,
  isMultiple = false,
  getSearchText = ({ label, description = '' }) => `${label} ${description}`,
  onSelect,
}) {
  const { t } = useTranslation();
  const { searchText, appliedSearchText, setSearchText } = useSearchText();
  const visibleOptions = filterByText(options, appliedSearchText, getSearchText);

  return (
    <>
      <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      <VirtualList
        data={visibleOptions}
        extraData={selectedValues}
        contentContainerStyle={undefined}
        keyExtractor={(option) => String(option.value)}
        ItemSeparatorComponent={ChoiceDivider}
        ListEmptyComponent={<NoMatchView onClear={() => setSearchText('')} />}
        renderItem={({ item }) => (
          <ChoiceRow
            option={item}
            isMultiple={isMultiple}
            isSelected={selectedValues.includes(item.value)}
            onSelect={onSelect}
          />
        )}
      />
    </>
  );
}

function ChoiceDivider() {
  return <Divider bold />;
}
