import { StyleSheet, View } from 'react-native';
import { formatTimeParts } from '../../utils/fairTime';
import Text from './Text';

/** The start time that leads a row of a schedule. */
export default function TimeColumn({ instant, timezone }) {
  const { clock, period } = formatTimeParts(instant, timezone);

  return (
    <View style={styles.column}>
      <Text variant="titleMedium" isTabular>
        {clock}
      </Text>
      {period !== '' && (
        <Text variant="bodySmall" color="onSurfaceMuted">
          {period}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 44 },
});
