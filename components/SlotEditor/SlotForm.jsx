import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import useSlotEditor from '../../hooks/useSlotEditor';
import { formatFairSchedule, isMultiDayFair } from '../../utils/fairTime';
import {
  Button,
  ConfirmDialog,
  DateTimeField,
  DisabledReason,
  ErrorCallout,
  ScreenLayout,
  ScrollContent,
  SectionTitle,
} from '../common';
import RecruiterField from './RecruiterField';
import SeriesFields from './SeriesFields';
import SlotPreview from './SlotPreview';

export default function SlotForm({ fair, teamSlots, ...layoutProps }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'editor' });
  const isOnline = useIsOnline();
  const { form, now, previewSlots, discardDialogProps } = useSlotEditor(fair, teamSlots);

  const footer = (
    <>
      {isOnline ? (
        <ErrorCallout error={form.submitError} />
      ) : (
        <DisabledReason text={t('offline')} />
      )}
      <Button
        label={t('submit', { count: previewSlots.length })}
        disabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer} {...layoutProps}>
      <ScrollContent>
        <RecruiterField {...form.getFieldProps('recruiterId')} />
        {isMultiDayFair(fair) && (
          <DateTimeField mode="date" label={t('startDate')} {...form.getFieldProps('startDate')} />
        )}
        <DateTimeField
          mode="time"
          label={t('startTime')}
          hint={t('hours', { schedule: formatFairSchedule(fair, now) })}
          {...form.getFieldProps('startTime')}
        />
        <SeriesFields form={form} />
        <SectionTitle title={t('preview')} />
        <SlotPreview fair={fair} slots={previewSlots} />
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
    </ScreenLayout>
  );
}
