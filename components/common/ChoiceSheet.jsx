import { View } from 'react-native';
import ChoiceList from './ChoiceList';
import ChoiceRow from './ChoiceRow';
import Sheet from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Lets the user pick one of `options` (see ChoiceRow), then closes. */
export default function ChoiceSheet({ options, value, onChange, ...sheetProps }) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectValue(selectedValue) {
    sheetProps.onDismiss();
    onChange(selectedValue);
  }

  return (
    <Sheet hasOwnList={isSearchable} {...sheetProps}>
      {isSearchable ? (
        <ChoiceList options={options} selectedValues={[value]} onSelect={selectValue} />
      ) : (
        <View>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onSelect={selectValue}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
