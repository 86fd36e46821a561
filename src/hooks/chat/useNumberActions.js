import {useNavigation} from '@react-navigation/native';
import {canCallNumber} from '../../utils/chat/externalNumbers';
import {usePartyResolver} from '../usePartyResolver';
import {useCopyText} from '../useCopyText';

/** Returns the action-sheet entries that copy a number or save it as a contact. */
export const useNumberActions = () => {
  const navigation = useNavigation();
  const copyNumber = useCopyText('Number copied');
  const resolveParty = usePartyResolver();

  return e164 => {
    const {contact, formattedNumber} = resolveParty({e164});
    return [
      {
        label: 'Copy number',
        description: formattedNumber,
        icon: 'copy-outline',
        onPress: () => copyNumber(e164),
      },
      !contact &&
        canCallNumber(e164) && {
          label: 'Create contact',
          description: formattedNumber,
          icon: 'person-add-outline',
          onPress: () => navigation.navigate('ContactEditor', {e164}),
        },
    ];
  };
};
