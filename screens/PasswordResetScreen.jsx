import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField } from '../components/Account/AccountFields';
import AlternativeAction from '../components/Account/AlternativeAction';
import AuthLayout from '../components/Account/AuthLayout';
import AuthSubmitButton from '../components/Account/AuthSubmitButton';
import { TextButton, TextField } from '../components/common';
import usePasswordReset from '../hooks/usePasswordReset';

export default function PasswordResetScreen() {
  const { t } = useTranslation('account');
  const { recipientEmail, requestForm, confirmationForm, isResending, resendCode, changeEmail } =
    usePasswordReset();

  if (!recipientEmail) {
    return (
      <AuthLayout
        title={t('passwordReset.requestTitle')}
        subtitle={t('passwordReset.requestSubtitle')}
      >
        <EmailField
          icon="mail-outline"
          {...requestForm.getTextFieldProps('email', { isLast: true })}
        />
        <AuthSubmitButton form={requestForm} label={t('passwordReset.sendCode')} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title={t('passwordReset.confirmationTitle')}
      subtitle={t('passwordReset.confirmationSubtitle', { email: recipientEmail })}
    >
      <TextField
        label={t('fields.resetCode')}
        autoComplete="one-time-code"
        inputMode="numeric"
        {...confirmationForm.getTextFieldProps('code', { nextName: 'password' })}
      />
      <NewPasswordField
        label={t('fields.newPassword')}
        {...confirmationForm.getTextFieldProps('password', { isLast: true })}
      />
      <AuthSubmitButton form={confirmationForm} label={t('passwordReset.submit')} />
      <AlternativeAction
        prompt={t('passwordReset.resendPrompt')}
        label={t('passwordReset.resendCode')}
        isLoading={isResending}
        onPress={resendCode}
      />
      <TextButton label={t('passwordReset.changeEmail')} onPress={changeEmail} />
    </AuthLayout>
  );
}
