import { useTranslation } from 'react-i18next';
import {
  EmailField,
  JobTitleField,
  NameField,
  NewPasswordField,
} from '../components/Account/AccountFields';
import AlternativeAction from '../components/Account/AlternativeAction';
import AuthLayout from '../components/Account/AuthLayout';
import AuthSubmitButton from '../components/Account/AuthSubmitButton';
import SchoolField from '../components/Account/SchoolField';
import { ConfirmDialog, SegmentedControl, TextField } from '../components/common';
import useSignUp from '../hooks/useSignUp';

const ROLES = ['student', 'recruiter', 'counselor'];

export default function SignUpScreen() {
  const { t } = useTranslation('account');
  const { form, bookingDetour, discardDialogProps, openSignIn } = useSignUp();
  const { role } = form.values;
  const isStudent = role === 'student';
  const isRecruiter = role === 'recruiter';
  const subtitle =
    bookingDetour && isStudent
      ? t('signUp.bookingSubtitle', { employerName: bookingDetour.employerName })
      : t('signUp.subtitle', { context: role });

  return (
    <AuthLayout isCompact title={t('signUp.title')} subtitle={subtitle}>
      <SegmentedControl
        label={t('fields.role')}
        options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        {...form.getFieldProps('role')}
      />
      <NameField {...form.getTextFieldProps('displayName', { nextName: 'email' })} />
      <EmailField {...form.getTextFieldProps('email', { nextName: 'password' })} />
      <NewPasswordField
        label={t('fields.password')}
        {...form.getTextFieldProps('password', isStudent ? {} : { nextName: 'inviteCode' })}
      />
      {isStudent ? (
        <SchoolField isShared {...form.getFieldProps('schoolId')} />
      ) : (
        <TextField
          label={t('fields.inviteCode')}
          hint={t('fields.inviteCodeHint', { context: role })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...form.getTextFieldProps(
            'inviteCode',
            isRecruiter ? { nextName: 'title' } : { isLast: true },
          )}
        />
      )}
      {isRecruiter && <JobTitleField {...form.getTextFieldProps('title', { isLast: true })} />}
      <AuthSubmitButton form={form} label={t('signUp.submit')} />
      <AlternativeAction
        prompt={t('signUp.alternativePrompt')}
        label={t('signUp.alternativeAction')}
        onPress={openSignIn}
      />
      <ConfirmDialog {...discardDialogProps} />
    </AuthLayout>
  );
}
