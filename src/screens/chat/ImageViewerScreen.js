import {useState} from 'react';
import {View} from 'react-native';
import {Gallery, fitContainer} from 'react-native-zoom-toolkit';
import Banner from '../../components/Banner';
import AttachmentImage from '../../components/chat/AttachmentImage';
import IconButton from '../../components/IconButton';
import ScreenContainer from '../../components/ScreenContainer';
import Spinner from '../../components/Spinner';
import Typography from '../../components/Typography';
import {useAttachmentActions} from '../../hooks/chat/useAttachmentActions';
import {useViewer} from '../../hooks/chat/useViewer';
import {useIsOffline} from '../../hooks/useRuntime';
import {getSenderName} from '../../utils/chat/describeChat';
import {formatDayAndTime} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';

const MAX_ZOOM_SCALE = 6;
const MAX_HEADER_TEXT_SCALE = 1.4;

const ZoomableImage = ({attachment, viewport, onLoadEnd}) => {
  const [isLoading, setIsLoading] = useState(true);

  const handleLoadEnd = hasFailed => {
    setIsLoading(false);
    onLoadEnd(hasFailed);
  };

  return (
    <View
      testID="zoomable-image"
      className="items-center justify-center"
      style={fitContainer(attachment.width / attachment.height, viewport)}>
      {isLoading && <Spinner size="large" />}
      <AttachmentImage
        attachment={attachment}
        contentFit="contain"
        isZoomable
        onLoadEnd={handleLoadEnd}
      />
    </View>
  );
};

/** Full-screen photos: pinch or double-tap to zoom, swipe to the next. */
const ImageViewerScreen = ({navigation, route}) => {
  const {messages, initialIndex} = route.params;
  const viewer = useViewer();
  const isOffline = useIsOffline();
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState(null);
  const {shareAttachment, isPending} = useAttachmentActions();
  const [failuresById, setFailuresById] = useState({});
  const [attempt, setAttempt] = useState({count: 0, index: initialIndex});
  const message = messages[index];

  // An unchanged result keeps the state, so that a loaded photo renders nothing.
  const saveLoadResult = (id, hasFailed) =>
    setFailuresById(failures =>
      Boolean(failures[id]) === hasFailed
        ? failures
        : {...failures, [id]: hasFailed},
    );

  const reloadImages = () => {
    setFailuresById({});
    setAttempt({count: attempt.count + 1, index});
  };

  const renderImage = ({id, attachment}) => (
    <ZoomableImage
      attachment={attachment}
      viewport={viewport}
      onLoadEnd={hasFailed => saveLoadResult(id, hasFailed)}
    />
  );

  return (
    <ScreenContainer isDark hasHeader={false}>
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton
          icon="close"
          size={26}
          color="text"
          label="Close"
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1 items-center">
          <Typography
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            className="max-w-full">
            {getSenderName(message, viewer)}
          </Typography>
          <Typography
            variant="caption"
            color="text-secondary"
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}>
            {joinDetails(
              formatDayAndTime(message.sentAt),
              messages.length > 1 && `${index + 1} of ${messages.length}`,
            )}
          </Typography>
        </View>
        <IconButton
          icon="share-outline"
          color="text"
          label="Share or save"
          disabled={isPending || !message.attachment.key}
          onPress={() => shareAttachment(message.attachment)}
        />
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({nativeEvent}) => setViewport(nativeEvent.layout)}>
        {viewport && (
          <Gallery
            key={attempt.count}
            data={messages}
            initialIndex={attempt.index}
            maxScale={MAX_ZOOM_SCALE}
            keyExtractor={({id}) => id}
            renderItem={renderImage}
            onIndexChange={setIndex}
          />
        )}
      </View>
      {failuresById[message.id] && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn’t load this photo"
          message={isOffline && 'You’re offline.'}
          action={{label: 'Retry', onPress: reloadImages}}
        />
      )}
    </ScreenContainer>
  );
};

export default ImageViewerScreen;
