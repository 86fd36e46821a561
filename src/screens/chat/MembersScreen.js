import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import MemberRow from '../../components/chat/info/MemberRow';
import NoResultsState from '../../components/contact/NoResultsState';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import {useConversation} from '../../hooks/chat/useConversation';
import {useMemberIds} from '../../hooks/chat/useMemberIds';
import {useViewer} from '../../hooks/chat/useViewer';
import {useStore} from '../../hooks/useRuntime';
import {selectMembers} from '../../stores/chat/chatListsStore';
import {matchesQuery} from '../../utils/searchText';

const MembersScreen = ({route}) => {
  const {conversationId} = route.params;
  const conversation = useConversation(conversationId);
  const memberIds = useMemberIds(conversation);
  const {error} = useStore('chatLists', selectMembers(conversationId));
  const loadMembers = useStore('chatLists', state => state.loadMembers);
  const {getName} = useViewer();
  const [query, setQuery] = useState('');
  const matchingIds = memberIds.filter(
    userId => !query.trim() || matchesQuery(getName({userId}), query),
  );

  return (
    <ScreenContainer title="Members">
      <OfflineBanner message="Members will update once you reconnect." />
      <SearchField
        placeholder="Name"
        value={query}
        className="mx-4 mb-1"
        onChangeText={setQuery}
      />
      {matchingIds.length > 0 ? (
        <FlashList
          key={query}
          data={matchingIds}
          keyExtractor={userId => userId}
          keyboardShouldPersistTaps="handled"
          renderItem={({item}) => (
            <MemberRow conversation={conversation} userId={item} />
          )}
        />
      ) : (
        <ListState
          isLoading={memberIds.length === 0}
          error={memberIds.length === 0 ? error : null}
          errorTitle="Couldn’t load members"
          onRetry={() => loadMembers(conversationId)}>
          <NoResultsState query={query} />
        </ListState>
      )}
    </ScreenContainer>
  );
};

export default MembersScreen;
