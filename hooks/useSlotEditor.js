import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../services/api/queryKeys';
import { createSlots } from '../services/api/slots.service';
import { showToast } from '../services/toast';
import {
  buildSlotSchema,
  convertToSlotSeries,
  getInitialSlotValues,
  listPreviewSlots,
} from '../utils/slotForm';
import useAccount from './account/useAccount';
import useApiMutation from './common/useApiMutation';
import useDiscardGuard from './common/useDiscardGuard';
import useForm from './common/useForm';
import useNow from './common/useNow';
import useServices from './common/useServices';

export default function useSlotEditor(fair, teamSlots) {
  const navigation = useNavigation();
  const { t } = useTranslation('recruiter', { keyPrefix: 'editor' });
  const { queryClient } = useServices();
  const { employerId, recruiterId } = useAccount().user;
  const now = useNow();
  const context = { fair, teamSlots, now };
  const slotsKey = queryKeys.slots(fair.id, employerId);

  const creation = useApiMutation(createSlots, {
    invalidatedKeys: [slotsKey, queryKeys.directory(fair.id)],
    showsErrorInline: true,
    onSuccess(createdSlots) {
      // A live update may have fetched the new slots before this response arrived.
      const createdIds = new Set(createdSlots.map(({ id }) => id));
      queryClient.setQueryData(slotsKey, (slots) =>
        slots?.filter(({ id }) => !createdIds.has(id)).concat(createdSlots),
      );
    },
  });
  const [initialValues] = useState(() => getInitialSlotValues(recruiterId, context));
  const form = useForm({
    initialValues,
    validationSchema: buildSlotSchema(context),
    onSubmit: publishSlots,
  });
  const { allowLeaving, discardDialogProps } = useDiscardGuard(form.isDirty);

  async function publishSlots(values) {
    const series = convertToSlotSeries(values, fair.timezone);
    await creation.mutateAsync({ fairId: fair.id, ...series });
    showToast({ title: t('done', { count: series.slotCount }) });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, now, discardDialogProps, previewSlots: listPreviewSlots(form.values, context) };
}
