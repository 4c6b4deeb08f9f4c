import { useTranslation } from 'react-i18next';
import IconTile from './IconTile';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Text from './Text';

/** A card that asks for a file, or shows the chosen `fileName`. `detail` is its second line. */
export default function FileField({ fileName, detail, icon, onPress }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {fileName ? (
        <ListRow
          title={fileName}
          subtitle={detail}
          leading={<IconTile icon={icon} tone="success" size={44} />}
          trailing={
            <Text variant="labelLarge" tone="brand">
              {t('change')}
            </Text>
          }
          hasChevron={false}
          onPress={onPress}
        />
      ) : (
        <ListRow
          title={t('chooseFile')}
          subtitle={detail}
          leading={<IconTile icon="cloud-upload-outline" tone="brand" size={44} />}
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}
