import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'neutral', size = 36 }) {
  const { tones } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: tones[tone].fill,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
