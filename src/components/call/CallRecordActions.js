import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCopyText} from '../../hooks/useCopyText';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useIsOffline, useStore, useStores} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {
  describeCallParty,
  describeRecord,
  getCallBackTargets,
} from '../../utils/call/callParty';
import {showToast} from '../../utils/showToast';
import ActionSheet from '../ActionSheet';
import ConfirmModal from '../ConfirmModal';

/** The long-press actions of a history row. */
const CallRecordActions = ({record, isVisible, onClose}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const resolveParty = usePartyResolver();
  const copyNumber = useCopyText('Number copied');
  const {blockNumber, unblockNumber} = useStores().blockList.getState();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);

  const {title} = describeRecord(record, resolveParty);
  const targets = getCallBackTargets(record);
  const isGroup = targets.length > 1;
  const {userId, e164, extension} = isGroup ? {} : record.remote;
  const {isContact} = describeCallParty(record.remote, resolveParty);
  const isBlocked = useStore('blockList', state =>
    Boolean(state.entriesByNumber[e164]),
  );
  const needsConnection = useIsOffline() && {
    disabled: true,
    description: 'Unavailable until you reconnect',
  };

  const blocking = useAsyncAction(async () => {
    await (isBlocked ? unblockNumber : blockNumber)(e164);
    setIsConfirmingBlock(false);
    showToast(`${title} ${isBlocked ? 'unblocked' : 'blocked'}`, {
      tone: 'success',
    });
  });

  const actions = [
    {
      label: isGroup ? 'Call everyone again' : 'Call',
      icon: 'call-outline',
      ...needsConnection,
      ...(targets.length === 0 && {
        disabled: true,
        description: 'The caller withheld their number',
      }),
      onPress: () => startCall({targets}),
    },
    (userId || isContact) && {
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
    e164 && {
      label: isBlocked ? 'Unblock' : 'Block',
      icon: 'ban-outline',
      isDestructive: !isBlocked,
      ...needsConnection,
      onPress: isBlocked
        ? blocking.runAction
        : () => setIsConfirmingBlock(true),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={title}
        actions={actions}
        onClose={onClose}
      />
      <ConfirmModal
        isDestructive
        isVisible={isConfirmingBlock}
        isLoading={blocking.isPending}
        title={`Block ${title}?`}
        message="Calls and texts from this number won’t reach you. Colleagues who share your line still get them."
        confirmLabel="Block"
        onConfirm={blocking.runAction}
        onCancel={() => setIsConfirmingBlock(false)}
      />
    </>
  );
};

export default CallRecordActions;
