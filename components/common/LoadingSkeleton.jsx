import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_GAP, CARD_RADIUS } from '../../constants/theme';
import RowGroup from './RowGroup';

/** A block for each of `blockHeights`, such as a hero or a field, then `rowCount` list rows. */
export default function LoadingSkeleton({ blockHeights = [], rowCount = 5 }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: colors.surfaceVariant };

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stack}>
      {blockHeights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.outlineVariant }]}
        />
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.tile, fillStyle]} />
              <View style={styles.lines}>
                <View style={[styles.title, fillStyle]} />
                <View style={[styles.subtitle, fillStyle]} />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  block: { borderRadius: CARD_RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  tile: { width: 48, height: 48, borderRadius: 12 },
  lines: { flex: 1, gap: 8 },
  title: { width: '60%', height: 12, borderRadius: 6 },
  subtitle: { width: '85%', height: 8, borderRadius: 4 },
});
