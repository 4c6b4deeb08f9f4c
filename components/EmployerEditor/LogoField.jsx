import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import { EmployerLogo, IconTile, ListRow, RowGroup, Text } from '../common';

/** Shows the picked `file` or, without one, the stored logo of `employer`. */
export default function LogoField({ employer, file, onPress }) {
  const { t } = useTranslation('employerRoster');
  const logoUrl = employer?.logoUrl;

  return (
    <RowGroup>
      <ListRow
        title={t('editor.logo')}
        subtitle={
          file ? joinDetails([file.name, t('editor.logoPending')]) : t('editor.logoFormats')
        }
        leading={
          logoUrl && !file ? (
            <EmployerLogo name={employer.name} logoUrl={logoUrl} size={44} />
          ) : (
            <IconTile icon="image-outline" tone={file ? 'success' : 'neutral'} size={44} />
          )
        }
        trailing={
          <Text variant="labelLarge" tone="brand">
            {file || logoUrl ? t('common:change') : t('editor.chooseLogo')}
          </Text>
        }
        hasChevron={false}
        onPress={onPress}
      />
    </RowGroup>
  );
}
