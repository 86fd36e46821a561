import {useNavigation} from '@react-navigation/native';
import {showToast} from '../../utils/showToast';
import {usePartyResolver} from '../usePartyResolver';
import {useServices} from '../useRuntime';

/** Returns the action-sheet entries that copy a number or save it as a contact. */
export const useNumberActions = () => {
  const navigation = useNavigation();
  const {clipboard} = useServices();
  const resolveParty = usePartyResolver();

  return e164 => {
    const {contact, formattedNumber} = resolveParty({e164});
    return [
      {
        label: 'Copy number',
        description: formattedNumber,
        icon: 'copy-outline',
        onPress: () => {
          clipboard.copyText(e164);
          showToast('Number copied', {tone: 'success'});
        },
      },
      !contact && {
        label: 'Create contact',
        description: formattedNumber,
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('ContactEditor', {e164}),
      },
    ];
  };
};
