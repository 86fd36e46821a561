import {useState} from 'react';
import {View} from 'react-native';
import {Gallery, fitContainer} from 'react-native-zoom-toolkit';
import AttachmentImage from '../../components/chat/AttachmentImage';
import IconButton from '../../components/IconButton';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useAttachmentActions} from '../../hooks/chat/useAttachmentActions';
import {useViewer} from '../../hooks/chat/useViewer';
import {getSenderName} from '../../utils/chat/describeChat';
import {formatDayAndTime} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';

const MAX_ZOOM_SCALE = 6;

/** Full-screen photos: pinch or double-tap to zoom, swipe to the next. */
const ImageViewerScreen = ({navigation, route}) => {
  const {messages, initialIndex} = route.params;
  const viewer = useViewer();
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState(null);
  const {shareAttachment, isPending} = useAttachmentActions();
  const message = messages[index];

  const renderImage = ({attachment}) => (
    <View
      testID="zoomable-image"
      style={fitContainer(attachment.width / attachment.height, viewport)}>
      <AttachmentImage attachment={attachment} contentFit="contain" />
    </View>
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
            className="max-w-full">
            {getSenderName(message, viewer)}
          </Typography>
          <Typography variant="caption" color="text-secondary">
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
            data={messages}
            initialIndex={initialIndex}
            maxScale={MAX_ZOOM_SCALE}
            keyExtractor={({id}) => id}
            renderItem={renderImage}
            onIndexChange={setIndex}
          />
        )}
      </View>
    </ScreenContainer>
  );
};

export default ImageViewerScreen;
