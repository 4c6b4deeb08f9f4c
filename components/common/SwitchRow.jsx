import ListRow from './ListRow';
import SwitchTrack from './SwitchTrack';

/** The whole row is the switch, which gives it one large target and one screen reader stop. */
export default function SwitchRow({ value, onChange, disabled = false, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} disabled={disabled} />}
      {...rowProps}
    />
  );
}
