import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
};

/** `option` is `{ value, label, description?, leading? }`. */
export default function ChoiceRow({ option, isSelected, isMultiple = false, onSelect }) {
  const role = isMultiple ? 'checkbox' : 'radio';

  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      hasChevron={false}
      onPress={() => onSelect(option.value)}
      trailing={
        <Icon
          name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
          color={isSelected ? 'primary' : 'onSurfaceMuted'}
          size={22}
        />
      }
    />
  );
}
