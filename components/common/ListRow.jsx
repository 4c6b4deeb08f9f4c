import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/**
 * The row starts with `leading`, or with a tile of `icon` in `tone`. `children` go under the
 * subtitle. `trailing` is part of the pressable area; `action` is a separate control after it.
 * `badge` is a Tag after the texts, which moves under them when they need the width.
 */
export default function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  children,
  ...touchableProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container style={styles.content} {...(onPress && { onPress, ...touchableProps })}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={[styles.body, badge && styles.bodyWithBadge]}>
          <View style={styles.texts}>
            <Text variant="titleMedium" numberOfLines={titleLineCount}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="bodySmall" color="onSurfaceMuted">
                {subtitle}
              </Text>
            )}
            {children}
          </View>
          {badge}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceMuted" />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  body: { flex: 1 },
  bodyWithBadge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  texts: { flexShrink: 1, gap: 1 },
  // Aligns the glyph of a plain IconButton with the card's padding.
  action: { marginRight: -10 },
});
