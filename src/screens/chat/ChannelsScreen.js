import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import ChannelRow from '../../components/chat/ChannelRow';
import NoResultsState from '../../components/contact/NoResultsState';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {selectChannels} from '../../stores/chat/chatListsStore';
import {matchesQuery} from '../../utils/searchText';

const renderItem = ({item}) => <ChannelRow channel={item} />;

const ChannelsScreen = ({navigation}) => {
  const {items, error} = useStore('chatLists', selectChannels);
  const loadChannelList = useStore('chatLists', state => state.loadChannelList);
  const [query, setQuery] = useState('');
  const isOffline = useIsOffline();
  const channels = (items ?? []).filter(
    ({title, description}) =>
      !query.trim() || matchesQuery(`${title} ${description}`, query),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isOffline) {
        loadChannelList();
      }
    }, [isOffline, loadChannelList]),
  );

  const handleCreate = () => navigation.navigate('NewChannel');

  const emptyState =
    items?.length > 0 ? (
      <NoResultsState query={query} />
    ) : (
      <EmptyState
        icon="megaphone-outline"
        title="No channels yet"
        message="Create one for a team, a project or company news."
        action={{label: 'Create a channel', onPress: handleCreate}}
      />
    );

  return (
    <ScreenContainer
      title="Channels"
      headerRight={
        <IconButton
          icon="add"
          size={26}
          label="New channel"
          onPress={handleCreate}
        />
      }>
      <OfflineBanner message="You can join channels once you reconnect." />
      {items?.length > 0 && (
        <SearchField
          placeholder="Find a channel"
          value={query}
          className="mx-4 mb-2"
          onChangeText={setQuery}
        />
      )}
      {channels.length > 0 ? (
        <FlashList
          key={query}
          data={channels}
          keyExtractor={({id}) => id}
          keyboardShouldPersistTaps="handled"
          renderItem={renderItem}
        />
      ) : (
        <ListState
          isLoading={!items}
          error={items ? null : error}
          errorTitle="Couldn’t load channels"
          onRetry={loadChannelList}>
          {emptyState}
        </ListState>
      )}
    </ScreenContainer>
  );
};

export default ChannelsScreen;
