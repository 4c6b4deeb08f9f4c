import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  confirmPasswordReset,
  requestPasswordReset,
  signIn,
} from '../services/api/accounts.service';
import { showToast } from '../services/toast';
import { resetConfirmationSchema, resetRequestSchema } from '../utils/accountForms';
import useSessionStart from './account/useSessionStart';
import useApiMutation from './common/useApiMutation';
import useForm from './common/useForm';
import useServices from './common/useServices';

export default function usePasswordReset() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { httpClient } = useServices();
  const { t } = useTranslation('account', { keyPrefix: 'passwordReset' });
  const { enterAccount } = useSessionStart();
  const [recipientEmail, setRecipientEmail] = useState(null);

  const requestForm = useForm({
    initialValues: { email: params?.email ?? '' },
    validationSchema: resetRequestSchema,
    async onSubmit({ email }) {
      await requestPasswordReset(httpClient, { email });
      setRecipientEmail(email.trim());
    },
  });

  const confirmationForm = useForm({
    initialValues: { code: '', password: '' },
    validationSchema: resetConfirmationSchema,
    async onSubmit({ code, password }) {
      const credentials = { email: recipientEmail, password };
      await confirmPasswordReset(httpClient, { ...credentials, code });
      try {
        await enterAccount(await signIn(httpClient, credentials));
        showToast({ title: t('changed'), body: t('changedBody') });
      } catch {
        // The code has been used, so submitting this form again could only fail.
        showToast({ title: t('changed'), body: t('signInNext') });
        if (navigation.isFocused()) navigation.goBack();
      }
    },
  });

  const resendMutation = useApiMutation(requestPasswordReset, {
    onSuccess: () => showToast({ title: t('codeResent'), body: t('codeResentBody') }),
  });

  return {
    recipientEmail,
    requestForm,
    confirmationForm,
    isResending: resendMutation.isPending,
    resendCode: () => resendMutation.mutate({ email: recipientEmail }),
    changeEmail() {
      confirmationForm.resetForm();
      setRecipientEmail(null);
    },
  };
}
