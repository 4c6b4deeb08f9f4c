import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import Sortable from 'react-native-sortables';
import { CARD_PADDING, CARD_RADIUS, TOUCH_TARGET } from '../../constants/theme';
import useNoteCountText from '../../hooks/fair/useNoteCountText';
import { formatBooth, joinDetails } from '../../utils/text';
import { Icon, ListRow, Text } from '../common';
import ScheduleLogo from './ScheduleLogo';

const OFFSETS_BY_ACTION_NAME = { moveUp: -1, moveDown: 1 };

/** `onMove(offset)` is the accessible alternative to dragging. */
export default function VisitRow({ visit, isFirst, isLast, onPress, onMove }) {
  const { favorite, employer, visitNumber } = visit;
  const { colors } = useTheme();
  const { t } = useTranslation('myDay');
  const subtitle = joinDetails([formatBooth(employer.boothCode), useNoteCountText(favorite)]);
  const actionNames = [!isFirst && 'moveUp', !isLast && 'moveDown'].filter(Boolean);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <ListRow
        leading={
          <>
            <View style={[styles.number, { backgroundColor: colors.surfaceVariant }]}>
              <Text variant="labelLarge" color="onSurfaceVariant" isTabular>
                {visitNumber}
              </Text>
            </View>
            <ScheduleLogo employer={employer} />
          </>
        }
        title={employer.name}
        subtitle={subtitle}
        aria-label={joinDetails([t('stop', { visitNumber }), employer.name, subtitle])}
        accessibilityActions={actionNames.map((name) => ({ name, label: t(name) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(OFFSETS_BY_ACTION_NAME[nativeEvent.actionName])
        }
        onPress={onPress}
        action={
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon name="reorder-three-outline" size={24} color="onSurfaceMuted" />
            </View>
          </Sortable.Handle>
        }
      />
      {!isLast && <Divider bold style={styles.divider} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, borderRadius: CARD_RADIUS },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 14,
  },
  handle: { width: TOUCH_TARGET, height: 60, alignItems: 'center', justifyContent: 'center' },
  // Takes no height, so a row keeps its size when it becomes the last one.
  divider: { position: 'absolute', bottom: 0, left: CARD_PADDING, right: CARD_PADDING },
});
