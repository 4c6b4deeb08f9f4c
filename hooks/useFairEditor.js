import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../constants/routes';
import { getDeviceTimezone } from '../localization/deviceTimezone';
import { showToast } from '../services/toast';
import { getChangedFields } from '../utils/changedFields';
import {
  convertToFairFields,
  convertToFairValues,
  fairSchema,
  getNewFairValues,
  getShiftedEndDate,
} from '../utils/fairForm';
import { buildTimezoneOptions } from '../utils/timezoneOptions';
import useDiscardGuard from './common/useDiscardGuard';
import useForm from './common/useForm';
import useServices from './common/useServices';
import useFairSave from './counselor/useFairSave';

/** Edits `fair`, or creates one if it is undefined. */
export default function useFairEditor(fair) {
  const navigation = useNavigation();
  const { t } = useTranslation('counselor');
  const { serverClock } = useServices();
  const saveMutation = useFairSave(fair?.id, { showsErrorInline: true });
  // A retry after a lost response repeats the id, so that it creates no second fair.
  const [newFairId] = useState(() => randomUUID());
  const [initialValues] = useState(() =>
    fair ? convertToFairValues(fair) : getNewFairValues(getDeviceTimezone(), serverClock.getTime()),
  );
  const [timezoneOptions] = useState(() =>
    buildTimezoneOptions([initialValues.timezone, getDeviceTimezone()]),
  );

  const form = useForm({
    initialValues,
    validationSchema: fairSchema,
    onSubmit: (values) => (fair ? updateFair : createFair)(convertToFairFields(values)),
  });
  const { allowLeaving, discardDialogProps } = useDiscardGuard(form.isDirty);

  async function createFair(fields) {
    await saveMutation.mutateAsync({ id: newFairId, ...fields });
    allowLeaving();
    if (navigation.isFocused()) navigation.replace(ROUTES.counselorConsole, { fairId: newFairId });
    showToast({ title: t('editor.created') });
  }

  async function updateFair(fields) {
    await saveMutation.mutateAsync(getChangedFields(convertToFairFields(initialValues), fields));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
    showToast({ title: t('editor.saved') });
  }

  return {
    form,
    timezoneOptions,
    discardDialogProps,

    changeStartDate(startDate) {
      form.setValues({
        ...form.values,
        startDate,
        endDate: getShiftedEndDate(form.values, startDate),
      });
    },

    leaveDeletedFair() {
      allowLeaving();
      navigation.popTo(ROUTES.home);
    },
  };
}
