import { useTranslation } from 'react-i18next';
import { JobTitleField, NameField } from '../components/Account/AccountFields';
import SchoolField from '../components/Account/SchoolField';
import {
  Button,
  ConfirmDialog,
  ErrorCallout,
  ListRow,
  RowGroup,
  ScreenLayout,
  ScrollContent,
} from '../components/common';
import OfflineAccountCallout from '../components/Profile/OfflineAccountCallout';
import useIsOnline from '../hooks/common/useIsOnline';
import useProfileEditor from '../hooks/useProfileEditor';

export default function ProfileEditorScreen() {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const { user, form, discardDialogProps } = useProfileEditor();
  const isRecruiter = user.role === 'recruiter';

  return (
    <ScreenLayout
      title={t('editor.title')}
      footer={
        <Button
          label={t('common:save')}
          disabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollContent>
        <OfflineAccountCallout />
        <ErrorCallout error={form.submitError} />
        <RowGroup>
          <ListRow icon="mail-outline" title={user.email} subtitle={t('editor.email')} />
        </RowGroup>
        <NameField
          {...form.getTextFieldProps(
            'displayName',
            isRecruiter ? { nextName: 'title' } : { isLast: true },
          )}
        />
        {isRecruiter && <JobTitleField {...form.getTextFieldProps('title', { isLast: true })} />}
        {user.role === 'student' && (
          <SchoolField
            fallbackSchools={[{ id: user.schoolId, name: user.schoolName }]}
            isShared={user.counselorSharingEnabled}
            {...form.getFieldProps('schoolId')}
          />
        )}
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
    </ScreenLayout>
  );
}
