import {useNavigation} from '@react-navigation/native';
import {useNumberActions} from '../../../hooks/chat/useNumberActions';
import {usePartyName} from '../../../hooks/usePartyName';
import {useStartCall} from '../../../hooks/useStartCall';
import ActionSheet from '../../ActionSheet';

/** The actions for a phone number that a message contains. */
const NumberSheet = ({e164, isVisible, onClose}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const getNumberActions = useNumberActions();

  const actions = [
    {
      label: 'Call',
      icon: 'call-outline',
      onPress: () => startCall({number: e164}),
    },
    {
      label: 'Send a text',
      icon: 'chatbox-outline',
      onPress: () => navigation.navigate('NewText', {numbers: [e164]}),
    },
    ...getNumberActions(e164),
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={usePartyName({e164})}
      actions={actions}
      onClose={onClose}
    />
  );
};

export default NumberSheet;
