import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '../../constants/limits';
import { LIST_FIELD_NAMES } from '../../utils/employerForm';
import { RowGroup, SwitchRow, TextField } from '../common';
import ListField from './ListField';
import PositionTypesField from './PositionTypesField';

export default function ProfileFields({ form }) {
  const { t } = useTranslation('employerRoster', { keyPrefix: 'editor' });

  return (
    <>
      <TextField
        label={t('website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getTextFieldProps('website', { nextName: 'description' })}
      />
      <TextField
        multiline
        label={t('description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        {...form.getTextFieldProps('description')}
      />
      <PositionTypesField {...form.getFieldProps('positionTypes')} />
      {LIST_FIELD_NAMES.map((name) => (
        <ListField
          key={name}
          label={t(name)}
          placeholder={t(`${name}Placeholder`)}
          hint={name === 'majors' ? t('majorsHint') : undefined}
          {...form.getFieldProps(name)}
        />
      ))}
      <RowGroup>
        <SwitchRow
          icon="globe-outline"
          title={t('sponsorsVisa')}
          value={form.values.sponsorsVisa}
          onChange={(value) => form.setFieldValue('sponsorsVisa', value)}
        />
        <SwitchRow
          icon="school-outline"
          title={t('acceptsOptCpt')}
          value={form.values.acceptsOptCpt}
          onChange={(value) => form.setFieldValue('acceptsOptCpt', value)}
        />
      </RowGroup>
    </>
  );
}
