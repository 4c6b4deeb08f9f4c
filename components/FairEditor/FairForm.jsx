import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import useFairEditor from '../../hooks/useFairEditor';
import {
  Button,
  ConfirmDialog,
  FormErrorCallout,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionTitle,
  TextField,
} from '../common';
import DeleteFairButton from './DeleteFairButton';
import FairBookingSwitch from './FairBookingSwitch';
import ScheduleFields from './ScheduleFields';

/** Edits `fair`, or creates one if it is undefined. */
export default function FairForm({ fair }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'editor' });
  const { form, timezoneOptions, discardDialogProps, changeStartDate, leaveDeletedFair } =
    useFairEditor(fair);

  const footer = (
    <>
      <FormErrorCallout form={form} />
      <Button
        label={fair ? t('save') : t('create')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout title={fair ? t('editTitle') : t('newTitle')} footer={footer}>
      <ScrollContent>
        <TextField
          label={t('name')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          {...form.getTextFieldProps('name', { nextName: 'venue' })}
        />
        <TextField
          label={t('venue')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          {...form.getTextFieldProps('venue')}
        />
        <SectionTitle title={t('schedule')} />
        <ScheduleFields
          form={form}
          timezoneOptions={timezoneOptions}
          onChangeStartDate={changeStartDate}
        />
        <RowGroup>
          <FairBookingSwitch {...form.getFieldProps('bookingEnabled')} />
        </RowGroup>
        {fair && <DeleteFairButton fair={fair} onDeleted={leaveDeletedFair} />}
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
    </ScreenLayout>
  );
}
