import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../services/api/accounts.service';
import { showToast } from '../services/toast';
import { getEditableProfile, profileSchema } from '../utils/accountForms';
import useAccount from './account/useAccount';
import useProfileMutation from './account/useProfileMutation';
import useDiscardGuard from './common/useDiscardGuard';
import useForm from './common/useForm';

export default function useProfileEditor() {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');
  const { user } = useAccount();
  const mutation = useProfileMutation(updateProfile, { showsErrorInline: true });
  const form = useForm({
    initialValues: getEditableProfile(user),
    validationSchema: profileSchema,
    onSubmit: saveProfile,
  });
  const { allowLeaving, discardDialogProps } = useDiscardGuard(form.isDirty);

  async function saveProfile(values) {
    await mutation.mutateAsync(values);
    showToast({ title: t('editor.saved') });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { user, form, discardDialogProps };
}
