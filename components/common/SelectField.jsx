import { useState } from 'react';
import ButtonField from './ButtonField';
import ChoiceSheet from './ChoiceSheet';

/** `options` is an array of `{ value, label, description? }`. A long list is searchable. */
export default function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ButtonField
        icon="chevron-down"
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <ChoiceSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
