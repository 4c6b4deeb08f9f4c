// The validation schemas and request bodies of the account forms.

import { object, string } from 'yup';
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../constants/limits';
import i18n from '../localization/i18n';

const t = i18n.getFixedT(null, 'account', 'validation');

const RESET_CODE_PATTERN = /^\s*(\d\s*){8}$/;

const email = string().trim().required(t('emailRequired')).email(t('emailInvalid'));
const shortText = string().trim().max(MAX_NAME_LENGTH, i18n.t('errors:max_length'));
const displayName = shortText.required(t('nameRequired'));
const newPassword = string()
  .required(t('newPasswordRequired'))
  .min(MIN_PASSWORD_LENGTH, i18n.t('errors:password_too_short'));

export const signInSchema = object({ email, password: string().required(t('passwordRequired')) });

export const signUpSchema = object({
  displayName,
  email,
  password: newPassword,
  schoolId: string().when('role', {
    is: 'student',
    then: (schema) => schema.required(t('schoolRequired')),
  }),
  inviteCode: string().when('role', {
    is: 'student',
    otherwise: (schema) => schema.trim().required(t('inviteCodeRequired')),
  }),
  title: string().when('role', { is: 'recruiter', then: () => shortText }),
});

export const resetRequestSchema = object({ email });

export const resetConfirmationSchema = object({
  code: string().required(t('resetCode')).matches(RESET_CODE_PATTERN, t('resetCode')),
  password: newPassword,
});

export const profileSchema = object({ displayName, title: shortText });

/** Returns the sign-up form's values without those that belong to another role. */
export function buildRegistration({ schoolId, inviteCode, title, ...commonValues }) {
  const valuesByRole = {
    student: { schoolId },
    recruiter: { inviteCode, title },
    counselor: { inviteCode },
  };
  return { ...commonValues, ...valuesByRole[commonValues.role] };
}

export function getEditableProfile({ role, displayName, schoolId, title }) {
  const valuesByRole = { student: { schoolId }, recruiter: { title } };
  return { displayName, ...valuesByRole[role] };
}
