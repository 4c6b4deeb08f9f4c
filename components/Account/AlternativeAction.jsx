import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button, Text } from '../common';

/** An outlined Button under a divider that holds `prompt`. */
export default function AlternativeAction({ prompt, ...buttonProps }) {
  return (
    <>
      <View style={styles.row}>
        <Divider bold style={styles.divider} />
        <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.prompt}>
          {prompt}
        </Text>
        <Divider bold style={styles.divider} />
      </View>
      <Button isCompact variant="outlined" {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 8 },
  divider: { flex: 1 },
  prompt: { flexShrink: 1, textAlign: 'center' },
});
