import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import uniqueId from 'lodash/uniqueId';
import {parsePhoneNumber} from '../phoneNumber';
import {EMPTY_FIELDS, formatContactPhone} from './contactFields';

// The limits of the Contact schema.
export const MAX_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_VALUE_COUNT = 20;

export const PHONE_LABELS = ['Mobile', 'Work', 'Home', 'Main', 'Fax', 'Other'];

const EMAIL_PATTERN =
  /^[^\s@()<>[\]\\,;:".]+(\.[^\s@()<>[\]\\,;:".]+)*@[^\s@()<>[\]\\,;:".]+(\.[^\s@()<>[\]\\,;:".]+)*$/;

export const createEmailEntry = (text = '') => ({key: uniqueId('email'), text});

/** Returns an empty entry with the first label that entries lack. */
export const createPhoneEntry = entries => ({
  key: uniqueId('phone'),
  label:
    PHONE_LABELS.find(label => entries.every(entry => entry.label !== label)) ??
    PHONE_LABELS.at(-1),
  text: '',
});

/** Returns the editor's values for contact fields. Each list has at least one entry. */
export const createForm = (partialFields, region) => {
  const {firstName, lastName, company, phones, emails, notes} = {
    ...EMPTY_FIELDS,
    ...partialFields,
  };
  const phoneEntries = phones.map(phone => ({
    key: uniqueId('phone'),
    label: phone.label,
    text: formatContactPhone(phone, region),
  }));
  return {
    firstName,
    lastName,
    company,
    notes,
    phones: phones.length > 0 ? phoneEntries : [createPhoneEntry([])],
    emails:
      emails.length > 0
        ? emails.map(email => createEmailEntry(email))
        : [createEmailEntry()],
  };
};

const isFilled = ({text}) => text.trim() !== '';

/** Returns the contact fields of form, and its errors by field name or entry key. */
export const readForm = (form, region) => {
  const errors = {};
  const readPhone = ({key, label, text}) => {
    const number = parsePhoneNumber(text, region);
    if (!number) {
      errors[key] =
        'Enter the full number with its area code, or start with + and the country code.';
      return [];
    }
    return {label, ...pickBy(number)};
  };
  const readEmail = ({key, text}) => {
    if (!EMAIL_PATTERN.test(text.trim())) {
      errors[key] = 'Enter an address like name@example.com.';
    }
    return text.trim();
  };
  const fields = {
    firstName: form.firstName.trim(),
    lastName: form.lastName.trim(),
    company: form.company.trim(),
    phones: form.phones.filter(isFilled).flatMap(readPhone),
    emails: form.emails.filter(isFilled).map(readEmail),
    notes: form.notes.trim(),
  };
  if (fields.firstName === '') {
    errors.firstName = 'Enter a name.';
  }
  return {fields, errors};
};

export const findChanges = (initialFields, fields) =>
  pickBy(fields, (value, name) => !isEqual(value, initialFields[name]));
