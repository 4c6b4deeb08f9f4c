import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMAGE_MIME_TYPES, MAX_IMAGE_BYTES } from '../constants/limits';
import { uploadLogo } from '../services/api/employerRoster.service';
import { showToast } from '../services/toast';
import { getChangedFields } from '../utils/changedFields';
import {
  BLANK_EMPLOYER,
  convertToEmployerFields,
  convertToEmployerValues,
  employerSchema,
} from '../utils/employerForm';
import useApiMutation from './common/useApiMutation';
import useDiscardGuard from './common/useDiscardGuard';
import useFilePicker from './common/useFilePicker';
import useForm from './common/useForm';
import useEmployerSave from './counselor/useEmployerSave';
import useSetupKeys from './counselor/useSetupKeys';

/** Edits `employer`, or adds one to the fair if it is undefined. */
export default function useEmployerEditor(fairId, employer) {
  const navigation = useNavigation();
  const { t } = useTranslation('employerRoster');
  const pickFile = useFilePicker({ mimeTypes: IMAGE_MIME_TYPES, maxBytes: MAX_IMAGE_BYTES });
  const saveMutation = useEmployerSave(fairId, { showsErrorInline: true });
  const logoMutation = useApiMutation(uploadLogo, {
    showsErrorInline: true,
    invalidatedKeys: useSetupKeys(fairId).rosterKeys,
  });
  const [initialValues] = useState(() => convertToEmployerValues(employer ?? BLANK_EMPLOYER));
  // Follows each save, so that a retry after a failed logo upload adds no second employer.
  const [saved, setSaved] = useState(() => ({
    employerId: employer?.id,
    fields: convertToEmployerFields(initialValues),
  }));

  const getChanges = (values) => getChangedFields(saved.fields, convertToEmployerFields(values));
  const form = useForm({ initialValues, validationSchema: employerSchema, onSubmit: saveValues });
  const { allowLeaving, discardDialogProps } = useDiscardGuard(
    Object.keys(getChanges(form.values)).length > 0 || form.values.logoFile !== null,
  );

  function closeEditor() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveValues(values) {
    const { id: employerId, name } = await saveMutation.mutateAsync({
      employerId: saved.employerId,
      ...getChanges(values),
    });
    setSaved({ employerId, fields: convertToEmployerFields(values) });
    if (values.logoFile) await logoMutation.mutateAsync({ employerId, file: values.logoFile });
    closeEditor();
    showToast({ title: t('editor.saved', { name }) });
  }

  async function pickLogo() {
    const file = await pickFile();
    if (file) form.setFieldValue('logoFile', file);
  }

  return {
    form,
    isNew: saved.employerId === undefined,
    hasLogoFailed: logoMutation.isError && form.submitError === logoMutation.error,
    discardDialogProps,
    pickLogo,
    closeEditor,
  };
}
