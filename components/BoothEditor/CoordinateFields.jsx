import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useCoordinateFields from '../../hooks/floorPlan/useCoordinateFields';
import { RECTANGLE_FIELDS } from '../../utils/planGeometry';
import { WrapRow } from '../common';
import CompactField from './CompactField';
import PanelMessage from './PanelMessage';

const MIN_WIDTHS = { x: 63, y: 63, w: 55, h: 53 };

/** Takes the options of useCoordinateFields. */
export default function CoordinateFields(options) {
  const { t } = useTranslation('boothEditor');
  const { fields, error, setField } = useCoordinateFields(options);

  return (
    <View style={styles.stack}>
      <WrapRow>
        {RECTANGLE_FIELDS.map((name) => (
          <CompactField
            key={name}
            label={t(`coordinates.${name}.label`)}
            prefix={t(`coordinates.${name}.prefix`)}
            minWidth={MIN_WIDTHS[name]}
            isInvalid={error?.name === name}
            value={fields[name]}
            onChangeText={(text) => setField(name, text)}
          />
        ))}
      </WrapRow>
      <PanelMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8, paddingBottom: 14 },
});
