import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { POSITION_TYPES } from '../../constants/positionTypes';
import { FilterChip, Text, WrapRow } from '../common';

export default function PositionTypesField({ value, onChange }) {
  const { t } = useTranslation();

  function toggleType(toggledType) {
    onChange(POSITION_TYPES.filter((type) => value.includes(type) !== (type === toggledType)));
  }

  return (
    <View>
      <Text variant="bodyMedium" color="onSurfaceVariant">
        {t('employerRoster:editor.positionTypes')}
      </Text>
      <WrapRow>
        {POSITION_TYPES.map((type) => (
          <FilterChip
            key={type}
            icon={value.includes(type) ? 'checkmark' : undefined}
            label={t(`positionTypes.${type}`)}
            isSelected={value.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </WrapRow>
    </View>
  );
}
