import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TextButton } from '../common';

/** The content of the panel under the plan while no booth is selected. */
export default function PlanHint({ hintKey, onOpenList }) {
  const { t } = useTranslation('floorPlan');

  return (
    <View style={styles.row}>
      <Text aria-live="polite" variant="bodyMedium" color="onSurfaceVariant" style={styles.hint}>
        {t(`hints.${hintKey}`)}
      </Text>
      <TextButton icon="list-outline" label={t('boothList')} onPress={onOpenList} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  hint: { flex: 1 },
});
