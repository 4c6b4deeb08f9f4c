import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from './Icon';
import Text from './Text';

export default function Tag({ label, icon, tone = 'neutral' }) {
  const { fill, border } = useTheme().tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="labelSmall" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
