import {ScrollView, View} from 'react-native';
import {MAX_IMAGES_PER_SEND} from '../../../utils/chat/limits';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import Typography from '../../Typography';
import AttachmentImage from '../AttachmentImage';

/** The photos that the next send will carry. */
const ImageTray = ({images, onRemove}) => (
  <View className="gap-1.5 py-1">
    <Typography variant="caption" color="text-secondary" className="px-3">
      {images.length} of {MAX_IMAGES_PER_SEND} photos
    </Typography>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-3">
      {images.map((image, index) => (
        <View
          key={image.id}
          className="h-[72px] w-[72px] overflow-hidden rounded-control bg-control-background">
          <AttachmentImage attachment={image} />
          <Touchable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(image)}
            className="h-11 w-11 items-end self-end p-1">
            <View className="h-5 w-5 items-center justify-center rounded-full bg-scrim/70">
              <Icon name="close" size={14} color="on-primary" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  </View>
);

export default ImageTray;
