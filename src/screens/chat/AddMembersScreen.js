import {useState} from 'react';
import SubmitBar from '../../components/chat/SubmitBar';
import PeoplePicker from '../../components/contact/PeoplePicker';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useConversation} from '../../hooks/chat/useConversation';
import {useMemberIds} from '../../hooks/chat/useMemberIds';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useIsOffline, useStore} from '../../hooks/useRuntime';

const AddMembersScreen = ({route}) => {
  const closeScreen = useCloseScreen();
  const conversation = useConversation(route.params.conversationId);
  const memberIds = useMemberIds(conversation);
  const addMembers = useStore('conversations', state => state.addMembers);
  const isOffline = useIsOffline();
  const [selection, setSelection] = useState([]);

  const {runAction, isPending} = useAsyncAction(
    async () => {
      await addMembers(
        conversation.id,
        selection.map(({userId}) => userId),
      );
      closeScreen();
    },
    {failureText: 'Couldn’t add them.'},
  );

  return (
    <ScreenContainer
      title={
        conversation.type === 'sms_group' ? 'Add teammates' : 'Add people'
      }>
      <OfflineBanner message="You can add people once you reconnect." />
      <PeoplePicker
        selection={selection}
        excludedUserIds={memberIds}
        onSelectionChange={setSelection}
      />
      <SubmitBar
        label="Add"
        disabled={selection.length === 0 || isOffline}
        isLoading={isPending}
        onPress={runAction}
      />
    </ScreenContainer>
  );
};

export default AddMembersScreen;
