import {FlashList} from '@shopify/flash-list';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import AttachmentImage from '../../components/chat/AttachmentImage';
import FileAttachment from '../../components/chat/FileAttachment';
import EmptyState from '../../components/EmptyState';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SegmentedControl from '../../components/SegmentedControl';
import Touchable from '../../components/Touchable';
import {useViewer} from '../../hooks/chat/useViewer';
import {useIsOffline, useStore, useStores} from '../../hooks/useRuntime';
import {selectAttachments} from '../../stores/chat/chatListsStore';
import {getSenderName} from '../../utils/chat/describeChat';
import {formatDayLabel} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';

const SEGMENTS = [
  {value: 'image', label: 'Photos'},
  {value: 'file', label: 'Files'},
];

const EMPTY_STATES = {
  image: {
    icon: 'images-outline',
    title: 'No photos yet',
    message: 'Shared photos will show here.',
  },
  file: {
    icon: 'document-outline',
    title: 'No files yet',
    message: 'Shared files will show here.',
  },
};

const SharedMediaScreen = ({navigation, route}) => {
  const {conversationId} = route.params;
  const viewer = useViewer();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState('image');
  const {items, error} = useStore(
    'chatLists',
    selectAttachments(conversationId, kind),
  );
  const {loadAttachments, loadMoreAttachments} =
    useStores().chatLists.getState();

  useEffect(() => {
    if (!isOffline) {
      loadAttachments(conversationId, kind);
    }
  }, [conversationId, kind, isOffline, loadAttachments]);

  const describeOrigin = message =>
    joinDetails(getSenderName(message, viewer), formatDayLabel(message.sentAt));

  const renderImage = ({item, index}) => (
    <Touchable
      aria-label={`Photo, ${describeOrigin(item)}`}
      onPress={() =>
        navigation.navigate('ImageViewer', {
          messages: items,
          initialIndex: index,
        })
      }
      className="aspect-square p-px">
      <View className="flex-1 bg-control-background">
        <AttachmentImage attachment={item.attachment} />
      </View>
    </Touchable>
  );

  const renderFile = ({item}) => (
    <FileAttachment
      attachment={item.attachment}
      detail={describeOrigin(item)}
      className="min-h-[62px] px-4 py-2"
    />
  );

  return (
    <ScreenContainer title="Photos and files">
      <OfflineBanner message="Photos and files will load once you reconnect." />
      <SegmentedControl
        segments={SEGMENTS}
        value={kind}
        className="mx-4 mb-3"
        onChange={setKind}
      />
      {items?.length > 0 ? (
        <FlashList
          key={kind}
          data={items}
          numColumns={kind === 'image' ? 3 : 1}
          keyExtractor={({id}) => id}
          renderItem={kind === 'image' ? renderImage : renderFile}
          onEndReached={() => loadMoreAttachments(conversationId, kind)}
        />
      ) : (
        <ListState
          isLoading={!items}
          error={items ? null : error}
          errorTitle="Couldn’t load photos and files"
          onRetry={() => loadAttachments(conversationId, kind)}>
          <EmptyState {...EMPTY_STATES[kind]} />
        </ListState>
      )}
    </ScreenContainer>
  );
};

export default SharedMediaScreen;
