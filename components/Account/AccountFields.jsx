// Text fields with the keyboard and autofill of each account detail.

import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../constants/limits';
import { PasswordField, TextField } from '../common';

export function NameField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <TextField
      label={t('fields.name')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <TextField
      label={t('fields.email')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      // iOS offers and saves a password only beside a field of this type.
      textContentType="username"
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <PasswordField
      hint={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}

export function JobTitleField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <TextField
      label={t('fields.title')}
      hint={t('fields.titleHint')}
      textContentType="jobTitle"
      {...fieldProps}
    />
  );
}
