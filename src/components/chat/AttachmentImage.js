import {Image} from 'expo-image';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import Icon from '../Icon';

/** Fills its parent with an image. One that failed offline loads again on reconnect. */
const AttachmentImage = ({
  attachment: {uri, key},
  recyclingKey = key ?? uri,
  contentFit = 'cover',
}) => {
  const getImageSource = useStore('downloads', state => state.getImageSource);
  const source = useMemo(
    () => getImageSource({uri, key}),
    [getImageSource, uri, key],
  );
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState(null);

  if (failure?.source === source && failure.isOffline === isOffline) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image-outline" size={28} color="text-secondary" />
      </View>
    );
  }
  return (
    <Image
      alt=""
      source={source}
      recyclingKey={recyclingKey}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      onError={() => setFailure({source, isOffline})}
    />
  );
};

export default AttachmentImage;
