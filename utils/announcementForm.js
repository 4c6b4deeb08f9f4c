import { object, string } from 'yup';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../constants/limits';
import i18n from '../localization/i18n';

export const EMPTY_ANNOUNCEMENT = { title: '', body: '' };

function defineText(requiredKey, maxLength) {
  return string()
    .trim()
    .required(i18n.t(requiredKey))
    .max(maxLength, i18n.t('inbox:announcements.tooLong', { maxLength }));
}

export const announcementSchema = object({
  title: defineText('inbox:announcements.titleRequired', MAX_NAME_LENGTH),
  body: defineText('inbox:announcements.bodyRequired', MAX_NOTE_LENGTH),
});
