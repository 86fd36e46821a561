import {Image} from 'expo-image';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../hooks/useRuntime';
import {MAX_IMAGE_EDGE_PX} from '../../utils/chat/limits';
import Icon from '../Icon';
import Typography from '../Typography';

/**
 * Fills its parent with an image. One that failed loads again when the
 * connection status changes. `onLoadEnd` receives whether it failed.
 */
const AttachmentImage = ({
  attachment: {uri, key, width, height},
  recyclingKey = key ?? uri,
  contentFit = 'cover',
  isZoomable = false,
  onLoadEnd,
}) => {
  const getImageSource = useStore('downloads', state => state.getImageSource);
  const source = useMemo(
    () => getImageSource({uri, key}),
    [getImageSource, uri, key],
  );
  const connectionStatus = useStore('connection', state => state.status);
  const [failure, setFailure] = useState(null);
  // Phones decode an image at the size of its view, which blurs a zoom. At full size, an image
  // larger than the app's own photos could exceed Android's bitmap limit.
  const isFullSize = isZoomable && Math.max(width, height) <= MAX_IMAGE_EDGE_PX;

  const handleLoad = () => {
    setFailure(null);
    onLoadEnd?.(false);
  };

  const handleError = () => {
    setFailure({source, connectionStatus});
    onLoadEnd?.(true);
  };

  if (
    failure?.source === source &&
    failure.connectionStatus === connectionStatus
  ) {
    return (
      <View className="absolute inset-0 items-center justify-center gap-1">
        <Icon name="image-outline" size={28} color="text-secondary" />
        <Typography
          variant="caption"
          color="text-secondary"
          maxFontSizeMultiplier={1}>
          Not loaded
        </Typography>
      </View>
    );
  }
  return (
    <Image
      alt=""
      source={source}
      recyclingKey={recyclingKey}
      contentFit={contentFit}
      allowDownscaling={!isFullSize}
      style={StyleSheet.absoluteFill}
      onLoad={handleLoad}
      onError={handleError}
    />
  );
};

export default AttachmentImage;
