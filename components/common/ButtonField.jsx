import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A field that displays `valueText` and opens a picker when pressed. */
export default function ButtonField({ valueText, placeholder, icon, onPress, ...frameProps }) {
  const { t } = useTranslation();
  const displayedText = valueText ?? placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={t('fieldValue', { label: frameProps.label, value: displayedText })}
        onPress={handlePress}
        style={styles.button}
      >
        <Text color={valueText ? 'onSurface' : 'onSurfaceMuted'} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name={icon} size={18} color="onSurfaceMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  value: { flex: 1 },
});
