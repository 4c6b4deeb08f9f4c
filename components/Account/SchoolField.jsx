import { useTranslation } from 'react-i18next';
import useSchoolsQuery from '../../hooks/account/useSchoolsQuery';
import { Callout, SelectField } from '../common';

/**
 * `fallbackSchools` are offered until the list has loaded. `isShared` adds the statement that the
 * chosen school's counselors can see the student's data.
 */
export default function SchoolField({ fallbackSchools = [], isShared, ...fieldProps }) {
  const { t } = useTranslation('account');
  const { data: schools = fallbackSchools, isPending, isLoadingError, refetch } = useSchoolsQuery();

  return (
    <>
      <SelectField
        label={t('fields.school')}
        hint={t('fields.schoolHint')}
        placeholder={isPending ? t('fields.schoolsLoading') : t('fields.schoolPlaceholder')}
        options={schools.map(({ id, name }) => ({ value: id, label: name }))}
        {...fieldProps}
      />
      {isLoadingError && (
        <Callout
          tone="warning"
          title={t('fields.schoolsFailed')}
          action={{ label: t('common:tryAgain'), onPress: () => refetch() }}
        />
      )}
      {isShared && (
        <Callout
          icon="shield-checkmark-outline"
          title={t('signUp.sharingTitle')}
          body={t('signUp.sharingBody')}
        />
      )}
    </>
  );
}
