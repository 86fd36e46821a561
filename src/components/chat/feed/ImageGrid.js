import {useNavigation} from '@react-navigation/native';
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import {View} from 'react-native';
import Touchable from '../../Touchable';
import AttachmentImage from '../AttachmentImage';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;
const MAX_TWO_COLUMN_COUNT = 4;

/** The remainder goes in the first line, so the grid has no empty cell. */
const splitLines = messages => {
  const columnCount = messages.length > MAX_TWO_COLUMN_COUNT ? 3 : 2;
  const firstCount = messages.length % columnCount || columnCount;
  return [
    messages.slice(0, firstCount),
    ...chunk(messages.slice(firstCount), columnCount),
  ];
};

const getLineAspectRatio = (line, imageCount) => {
  const {width = 1, height = 1} = line[0].attachment;
  if (imageCount === 1) {
    return clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  }
  return [1.8, 2.8, 3][line.length - 1];
};

/** The images of one send. Its size is known before any of them has loaded. */
const ImageGrid = ({messages, onLongPress}) => {
  const navigation = useNavigation();

  const handlePress = message =>
    navigation.navigate('ImageViewer', {
      messages,
      initialIndex: messages.indexOf(message),
    });

  return (
    <View className="w-[250px] max-w-full gap-0.5 bg-background">
      {splitLines(messages).map((line, index) => (
        <View
          key={index}
          className="flex-row gap-0.5"
          style={{aspectRatio: getLineAspectRatio(line, messages.length)}}>
          {line.map(message => (
            <Touchable
              key={message.clientId ?? message.id}
              aria-label={
                messages.length > 1
                  ? `Photo ${messages.indexOf(message) + 1} of ${messages.length}`
                  : 'Photo'
              }
              onPress={() => handlePress(message)}
              onLongPress={() => onLongPress(message)}
              className="flex-1 bg-control-background">
              <AttachmentImage
                attachment={message.attachment}
                recyclingKey={message.clientId ?? message.id}
              />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
};

export default ImageGrid;
