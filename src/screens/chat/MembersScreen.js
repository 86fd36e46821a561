import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import MemberRow from '../../components/chat/info/MemberRow';
import NoResultsState from '../../components/contact/NoResultsState';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import {useConversation} from '../../hooks/chat/useConversation';
import {useSortedMembers} from '../../hooks/chat/useSortedMembers';
import {useStore} from '../../hooks/useRuntime';
import {selectMembers} from '../../stores/chat/chatListsStore';
import {matchesQuery} from '../../utils/searchText';

const MembersScreen = ({route}) => {
  const {conversationId} = route.params;
  const conversation = useConversation(conversationId);
  const members = useSortedMembers(conversation);
  const {error} = useStore('chatLists', selectMembers(conversationId));
  const loadMembers = useStore('chatLists', state => state.loadMembers);
  const [query, setQuery] = useState('');
  const matchingMembers = members.filter(
    ({name}) => !query.trim() || matchesQuery(name, query),
  );

  return (
    <ScreenContainer title="Members">
      <OfflineBanner message="Members will update once you reconnect." />
      <SearchField
        placeholder="Find a member"
        value={query}
        className="mx-4 mb-1"
        onChangeText={setQuery}
      />
      {matchingMembers.length > 0 ? (
        <FlashList
          key={query}
          data={matchingMembers}
          keyExtractor={({id}) => id}
          keyboardShouldPersistTaps="handled"
          renderItem={({item}) => (
            <MemberRow conversation={conversation} userId={item.id} />
          )}
        />
      ) : (
        <ListState
          isLoading={members.length === 0}
          error={members.length === 0 ? error : null}
          errorTitle="Couldn’t load members"
          onRetry={() => loadMembers(conversationId)}>
          <NoResultsState query={query} />
        </ListState>
      )}
    </ScreenContainer>
  );
};

export default MembersScreen;
