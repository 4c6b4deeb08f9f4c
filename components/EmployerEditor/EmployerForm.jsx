import { useTranslation } from 'react-i18next';
import { MAX_BOOTH_CODE_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import useEmployerEditor from '../../hooks/useEmployerEditor';
import { getErrorMessage } from '../../utils/errorMessages';
import {
  Button,
  Callout,
  ConfirmDialog,
  FormErrorCallout,
  ScreenLayout,
  ScrollContent,
  SectionTitle,
  Text,
  TextField,
} from '../common';
import LogoField from './LogoField';
import ParticipationRows from './ParticipationRows';
import ProfileFields from './ProfileFields';
import WithdrawButton from './WithdrawButton';

/** Edits `employer`, or adds one to the fair if it is undefined. */
export default function EmployerForm({ fairId, employer }) {
  const { t } = useTranslation('employerRoster', { keyPrefix: 'editor' });
  const { form, isNew, hasLogoFailed, discardDialogProps, pickLogo, closeEditor } =
    useEmployerEditor(fairId, employer);

  const footer = (
    <>
      {hasLogoFailed ? (
        <Callout tone="error" title={t('logoFailed')} body={getErrorMessage(form.submitError)} />
      ) : (
        <FormErrorCallout form={form} />
      )}
      <Button
        label={isNew ? t('create') : t('save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout
      title={isNew ? t('newTitle') : t('editTitle')}
      subtitle={employer?.name}
      footer={footer}
    >
      <ScrollContent>
        <TextField
          label={t('name')}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          {...form.getTextFieldProps('name', { nextName: 'boothCode' })}
        />
        <TextField
          label={t('boothCode')}
          hint={t('boothCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_BOOTH_CODE_LENGTH}
          {...form.getTextFieldProps('boothCode', { nextName: 'website' })}
        />
        <ParticipationRows fairId={fairId} employer={employer} form={form} />
        <SectionTitle title={t('profile')} />
        <Text variant="bodyMedium" color="onSurfaceMuted">
          {t('profileScope')}
        </Text>
        <LogoField employer={employer} file={form.values.logoFile} onPress={pickLogo} />
        <ProfileFields form={form} />
        {employer && (
          <WithdrawButton fairId={fairId} employer={employer} onWithdrawn={closeEditor} />
        )}
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
    </ScreenLayout>
  );
}
