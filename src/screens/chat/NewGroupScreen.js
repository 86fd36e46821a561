import {useState} from 'react';
import SubmitBar from '../../components/chat/SubmitBar';
import PeoplePicker from '../../components/contact/PeoplePicker';
import DiscardChangesModal from '../../components/DiscardChangesModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import TextField from '../../components/TextField';
import {useReplaceWithThread} from '../../hooks/chat/useReplaceWithThread';
import {useViewer} from '../../hooks/chat/useViewer';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {MAX_CHAT_NAME_LENGTH, MAX_GROUP_SIZE} from '../../utils/chat/limits';

const NewGroupScreen = () => {
  const replaceWithThread = useReplaceWithThread();
  const viewer = useViewer();
  const createGroup = useStore('conversations', state => state.createGroup);
  const isOffline = useIsOffline();
  const [title, setTitle] = useState('');
  const [selection, setSelection] = useState([]);

  const {runAction, isPending} = useAsyncAction(
    async () => {
      const conversationId = await createGroup({
        title: title.trim() || undefined,
        userIds: selection.map(({userId}) => userId),
      });
      replaceWithThread(conversationId);
    },
    {failureText: 'Couldn’t create the group.'},
  );

  return (
    <ScreenContainer title="New group">
      <OfflineBanner message="You can create a group once you reconnect." />
      <TextField
        isLabelHidden
        label="Group name (optional)"
        icon="people-outline"
        value={title}
        maxLength={MAX_CHAT_NAME_LENGTH}
        maxFontSizeMultiplier={1.3}
        enterKeyHint="done"
        className="mx-4 mb-2"
        onChangeText={setTitle}
      />
      <PeoplePicker
        selection={selection}
        excludedUserIds={[viewer.userId]}
        maxCount={MAX_GROUP_SIZE - 1}
        onSelectionChange={setSelection}
      />
      <SubmitBar
        label="Create group"
        disabled={selection.length === 0 || isOffline}
        isLoading={isPending}
        onPress={runAction}
      />
      <DiscardChangesModal
        hasChanges={(title !== '' || selection.length > 0) && !isPending}
      />
    </ScreenContainer>
  );
};

export default NewGroupScreen;
