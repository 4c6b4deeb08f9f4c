// The form holds each list as `{ items, draft }`, where `draft` is typed but not yet added.

import { object, string } from 'yup';
import i18n from '../localization/i18n';

export const LIST_FIELD_NAMES = ['industries', 'jobTitles', 'majors'];

export const BLANK_EMPLOYER = {
  name: '',
  boothCode: '',
  website: '',
  description: '',
  positionTypes: [],
  industries: [],
  jobTitles: [],
  majors: [],
  sponsorsVisa: false,
  acceptsOptCpt: false,
  bookingEnabled: true,
};

export const employerSchema = object({
  name: string().trim().required(i18n.t('employerRoster:editor.nameRequired')),
});

/** Returns `items` with `draft` appended, unless it is blank or already there in any letter case. */
export function getListItems({ items, draft }) {
  const newItem = draft.trim();
  const isRepeated = items.some((item) => item.toLowerCase() === newItem.toLowerCase());
  return newItem === '' || isRepeated ? items : [...items, newItem];
}

function mapEditableFields(source, convertList) {
  return Object.fromEntries(
    Object.keys(BLANK_EMPLOYER).map((name) => [
      name,
      LIST_FIELD_NAMES.includes(name) ? convertList(source[name]) : source[name],
    ]),
  );
}

export function convertToEmployerValues(employer) {
  return { ...mapEditableFields(employer, (items) => ({ items, draft: '' })), logoFile: null };
}

export function convertToEmployerFields(values) {
  return mapEditableFields(values, getListItems);
}
