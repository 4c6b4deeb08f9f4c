import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BOOTH_CODE_LENGTH } from '../../constants/limits';
import { joinDetails } from '../../utils/text';
import { Button, ButtonRow, WrapRow } from '../common';
import CompactField from './CompactField';
import NumberingSheet from './NumberingSheet';
import PanelMessage from './PanelMessage';

/** `tool` is the result of useBoothBlockTool. */
export default function BlockPanel({ tool: { fields, error, preview, setField, placeBlock } }) {
  const { t } = useTranslation('boothEditor');
  const [isNumberingOpen, setIsNumberingOpen] = useState(false);

  const getFieldProps = (name) => ({
    label: t(`block.${name}.label`),
    prefix: t(`block.${name}.prefix`),
    isInvalid: error?.name === name,
    value: fields[name],
    onChangeText: (text) => setField(name, text),
  });

  const hint = preview
    ? joinDetails([
        t('block.range', preview),
        t('block.matchCount', { count: preview.matchCount }),
        preview.moveCount > 0 && t('block.moveCount', { count: preview.moveCount }),
      ])
    : t('block.positionHint');

  return (
    <View style={styles.stack}>
      <WrapRow>
        <CompactField
          inputMode="text"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_BOOTH_CODE_LENGTH}
          minWidth={82}
          {...getFieldProps('firstCode')}
        />
        <CompactField minWidth={68} {...getFieldProps('rowCount')} />
        <CompactField minWidth={88} {...getFieldProps('columnCount')} />
      </WrapRow>
      <PanelMessage error={error} hint={hint} />
      <ButtonRow>
        <Button
          isCompact
          variant="outlined"
          label={t('block.numbering')}
          onPress={() => setIsNumberingOpen(true)}
        />
        <Button
          isCompact
          tone="brand"
          label={t('block.apply')}
          disabled={!preview?.matchCount}
          onPress={placeBlock}
        />
      </ButtonRow>
      <NumberingSheet
        visible={isNumberingOpen}
        startCorner={fields.startCorner}
        direction={fields.direction}
        onChange={setField}
        onDismiss={() => setIsNumberingOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8, paddingVertical: 14 },
});
