import {useMemo} from 'react';
import {formatExtensions} from '../../utils/contact/directory';
import {listNumberOptions} from '../../utils/contact/pickerOptions';
import {formatPhoneNumber} from '../../utils/phoneNumber';
import {useSearchableContacts} from '../contact/useSearchableContacts';
import {useRegion} from '../useRegion';
import {useStore} from '../useRuntime';

/**
 * Returns up to limit colleagues and contact numbers that match dialed digits, each as
 * {key, name, label, detail} with userId or e164. Extensions come first.
 */
export const useContactMatches = (query, limit) => {
  const colleagues = useStore('colleagues', state => state.activeColleagues);
  const contacts = useSearchableContacts();
  const region = useRegion();
  return useMemo(() => {
    if (query === '') {
      return [];
    }
    const colleagueMatches = colleagues
      .filter(({extensions}) =>
        extensions.some(extension => extension.startsWith(query)),
      )
      .map(colleague => {
        const label = formatExtensions(colleague);
        return {
          key: colleague.id,
          name: colleague.name,
          label,
          detail: label,
          userId: colleague.id,
        };
      });
    const contactMatches = listNumberOptions(contacts, query, limit).map(
      ({key, name, phone: {label, e164}}) => ({
        key,
        name,
        label,
        detail: formatPhoneNumber(e164, region),
        e164,
      }),
    );
    return [...colleagueMatches, ...contactMatches].slice(0, limit);
  }, [colleagues, contacts, region, query, limit]);
};
