import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';
import {
  createForm,
  findChanges,
  readForm,
} from '../../utils/contact/contactForm';
import {useRegion} from '../useRegion';

/** Holds the editor's values. Errors appear once validateContactForm has run, and then follow the typing. */
export const useContactForm = initialFields => {
  const region = useRegion();
  const [initialForm] = useState(() => createForm(initialFields, region));
  const [form, setForm] = useState(initialForm);
  const [showsErrors, setShowsErrors] = useState(false);
  const {fields, errors} = readForm(form, region);
  const changes = findChanges(readForm(initialForm, region).fields, fields);

  return {
    form,
    fields,
    changes,
    errors: showsErrors ? errors : {},
    hasChanges: form !== initialForm && (!isEmpty(changes) || !isEmpty(errors)),
    setValue: (name, value) =>
      setForm(previous => ({...previous, [name]: value})),
    validateContactForm: () => {
      setShowsErrors(true);
      return isEmpty(errors);
    },
  };
};
