import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNotificationKind } from '../../constants/notificationKinds';
import { Icon, IconTile, Tag, Text, Touchable } from '../common';

/** A notification or an announcement. Unlike a ListRow, it aligns a long text with its icon. */
export default function MessageRow({ kind, title, body, details, isNew = false, onPress }) {
  const { t } = useTranslation('inbox');
  const { icon, tone } = getNotificationKind(kind);
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...(onPress && { onPress })}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {onPress && <Icon name="chevron-forward" size={16} color="onSurfaceMuted" />}
        </View>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {body}
        </Text>
        <View style={styles.footer}>
          {isNew && <Tag tone="brand" label={t('unread')} />}
          <Text variant="bodySmall" color="onSurfaceMuted" style={styles.details}>
            {details}
          </Text>
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, minWidth: 0 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 4 },
  details: { flexShrink: 1 },
});
