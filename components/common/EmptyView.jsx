import { StyleSheet, View } from 'react-native';
import Button from './Button';
import IconTile from './IconTile';
import SurfaceCard from './SurfaceCard';
import Text from './Text';

/** `action` holds the props of an optional Button. */
export default function EmptyView({ icon, title, body, action }) {
  return (
    <SurfaceCard style={styles.card}>
      <IconTile icon={icon} tone="brand" size={60} />
      <View style={styles.texts}>
        <Text role="heading" variant="titleLarge" style={styles.centered}>
          {title}
        </Text>
        <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.centered}>
          {body}
        </Text>
      </View>
      {action && <Button isCompact variant="outlined" style={styles.action} {...action} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 24 },
  texts: { alignSelf: 'stretch', gap: 4 },
  centered: { textAlign: 'center' },
  action: { minWidth: 200, maxWidth: '100%' },
});
