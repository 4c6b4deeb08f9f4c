import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmailField } from '../components/Account/AccountFields';
import AlternativeAction from '../components/Account/AlternativeAction';
import AuthLayout from '../components/Account/AuthLayout';
import AuthSubmitButton from '../components/Account/AuthSubmitButton';
import ExpiredSessionCallout from '../components/Account/ExpiredSessionCallout';
import { PasswordField, TextButton } from '../components/common';
import useSignIn from '../hooks/useSignIn';

export default function SignInScreen() {
  const { t } = useTranslation('account');
  const { form, bookingDetour, isSessionExpired, openPasswordReset, openSignUp } = useSignIn();
  const subtitle = bookingDetour
    ? t('signIn.bookingSubtitle', { employerName: bookingDetour.employerName })
    : t('signIn.subtitle');

  return (
    <AuthLayout title={t('signIn.title')} subtitle={subtitle} isCompact={isSessionExpired}>
      {isSessionExpired && <ExpiredSessionCallout />}
      <EmailField
        icon="mail-outline"
        {...form.getTextFieldProps('email', { nextName: 'password' })}
      />
      <PasswordField
        label={t('fields.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        {...form.getTextFieldProps('password', { isLast: true })}
      />
      <TextButton
        label={t('signIn.forgotPassword')}
        onPress={openPasswordReset}
        style={styles.forgotPassword}
      />
      <AuthSubmitButton form={form} label={t('signIn.submit')} />
      <AlternativeAction
        prompt={t('signIn.alternativePrompt')}
        label={t('signIn.alternativeAction')}
        onPress={openSignUp}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -10 },
});
