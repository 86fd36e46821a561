import {useMemo} from 'react';
import {buildPickerSections} from '../../utils/contact/pickerOptions';
import {useRegion} from '../useRegion';
import {useStore} from '../useRuntime';
import {useSearchableContacts} from './useSearchableContacts';

/** Returns the sections of PeoplePicker, which are rebuilt only when their content changes. */
export const usePickerSections = options => {
  const colleagues = useStore('colleagues', state => state.activeColleagues);
  const contacts = useSearchableContacts();
  const contactsById = useStore('contacts', state => state.contactsById);
  const groups = useStore('contactGroups', state => state.groups);
  const region = useRegion();
  // Callers pass new arrays on each render, so options are compared by value.
  const optionsJson = JSON.stringify(options);

  return useMemo(
    () =>
      buildPickerSections(
        {colleagues, contacts, contactsById, groups, region},
        JSON.parse(optionsJson),
      ),
    [colleagues, contacts, contactsById, groups, region, optionsJson],
  );
};
