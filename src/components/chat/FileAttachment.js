import {View} from 'react-native';
import {useAttachmentActions} from '../../hooks/chat/useAttachmentActions';
import {useStore} from '../../hooks/useRuntime';
import {useShowsRowAvatar} from '../../hooks/useShowsRowAvatar';
import {formatFileSize} from '../../utils/chat/describeChat';
import {joinDetails} from '../../utils/joinDetails';
import IconTile from '../IconTile';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** Downloads and opens the file when pressed; a second press cancels. */
const FileAttachment = ({
  attachment,
  detail,
  color = 'text',
  detailColor = 'text-secondary',
  className,
  onLongPress,
}) => {
  const {key, name, sizeBytes} = attachment;
  const progress = useStore('downloads', state => state.progressByKey[key]);
  const cancelDownload = useStore('downloads', state => state.cancelDownload);
  const {openAttachment} = useAttachmentActions();
  const showsIcon = useShowsRowAvatar();
  const isDownloading = progress !== undefined;
  const description = isDownloading
    ? `Downloading ${Math.round(progress * 100)}% · Tap to cancel`
    : joinDetails(formatFileSize(sizeBytes), detail);

  const handlePress = () => {
    if (isDownloading) {
      cancelDownload(key);
    } else if (key) {
      openAttachment(attachment);
    }
  };

  return (
    <Touchable
      aria-label={`${name}, ${description}`}
      onPress={handlePress}
      onLongPress={onLongPress}
      className={`flex-row items-center gap-2.5 ${className}`}>
      {showsIcon && (
        <IconTile icon={isDownloading ? 'close' : 'document-text'} size={38} />
      )}
      <View className="shrink">
        <Typography
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption" color={detailColor} isTabular>
          {description}
        </Typography>
      </View>
    </Touchable>
  );
};

export default FileAttachment;
