import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useBlockAction} from '../../hooks/contact/useBlockAction';
import {useCopyText} from '../../hooks/useCopyText';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useSession} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {
  describeCallParty,
  describeRecord,
  getCallBackTargets,
} from '../../utils/call/callParty';
import ActionSheet from '../ActionSheet';
import BlockModal from '../contact/BlockModal';

/** The long-press sheet of a history row. */
const CallRecordActions = ({record, isVisible, onClose}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const resolveParty = usePartyResolver();
  const requireOnline = useOnlineAction();
  const copyNumber = useCopyText('Number copied');
  const canText = useSession(state => state.user?.capabilities.sms);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);

  const {title} = describeRecord(record, resolveParty);
  const targets = getCallBackTargets(record);
  const isGroup = targets.length > 1;
  const {userId, e164, extension} = isGroup ? {} : record.remote;
  const {isContact} = describeCallParty(record.remote, resolveParty);
  const {blockAction} = useBlockAction({
    name: title,
    numbers: e164 ? [e164] : [],
    onBlock: () => setIsConfirmingBlock(true),
  });

  const actions = [
    requireOnline({
      label: isGroup ? 'Call everyone again' : 'Call',
      icon: 'call-outline',
      ...(targets.length === 0 && {
        disabled: true,
        description: 'The caller withheld their number',
      }),
      onPress: () => startCall({targets}),
    }),
    e164 &&
      canText &&
      requireOnline({
        label: 'Send a text',
        icon: 'chatbox-outline',
        onPress: () => navigation.navigate('NewText', {numbers: [e164]}),
      }),
    (userId || (e164 && isContact)) && {
      label: 'View profile',
      icon: 'person-outline',
      onPress: () => navigation.navigate('ContactProfile', {userId, e164}),
    },
    (e164 || extension) && {
      label: 'Copy number',
      icon: 'copy-outline',
      onPress: () => copyNumber(e164 ?? extension),
    },
    e164 &&
      !isContact && {
        label: 'Create contact',
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('ContactEditor', {e164}),
      },
    blockAction,
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={title}
        actions={actions}
        onClose={onClose}
      />
      <BlockModal
        isVisible={isConfirmingBlock}
        name={title}
        e164={e164}
        onClose={() => setIsConfirmingBlock(false)}
      />
    </>
  );
};

export default CallRecordActions;
