import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIRECTIONS, START_CORNERS } from '../../utils/boothBlock';
import { Button, ChoiceRow, FilterChip, Sheet, Text, WrapRow } from '../common';
import NumberingDiagram from './NumberingDiagram';

/** Chooses a block's `startCorner` and `direction`, each through `onChange(name, value)`. */
export default function NumberingSheet({ visible, startCorner, direction, onChange, onDismiss }) {
  const { t } = useTranslation('boothEditor');

  return (
    <Sheet
      visible={visible}
      title={t('block.numbering')}
      onDismiss={onDismiss}
      footer={<Button label={t('common:done')} onPress={onDismiss} />}
    >
      <Text variant="bodyMedium" color="onSurfaceVariant">
        {t('block.startCorner')}
      </Text>
      <WrapRow role="radiogroup" aria-label={t('block.startCorner')}>
        {Object.keys(START_CORNERS).map((value) => (
          <FilterChip
            key={value}
            role="radio"
            label={t(`block.startCorners.${value}`)}
            isSelected={value === startCorner}
            onPress={() => onChange('startCorner', value)}
          />
        ))}
      </WrapRow>
      <View role="radiogroup" aria-label={t('block.direction')}>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('block.direction')}
        </Text>
        {Object.keys(DIRECTIONS).map((value) => (
          <ChoiceRow
            key={value}
            option={{
              value,
              label: t(`block.directions.${value}`),
              leading: <NumberingDiagram startCorner={startCorner} direction={value} />,
            }}
            isSelected={value === direction}
            onSelect={() => onChange('direction', value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
