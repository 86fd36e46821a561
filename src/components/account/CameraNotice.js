import {View} from 'react-native';
import Button from '../Button';
import IconTile from '../IconTile';
import Typography from '../Typography';

/** Replaces the viewfinder. action is {label, onPress}. */
const CameraNotice = ({title, message, action}) => (
  <View className="items-center gap-2 rounded-card bg-surface px-6 pb-4 pt-8">
    <IconTile icon="camera-outline" size={72} />
    <Typography role="heading" variant="title" className="mt-2 text-center">
      {title}
    </Typography>
    <Typography color="text-secondary" className="text-center">
      {message}
    </Typography>
    <Button variant="link" {...action} />
  </View>
);

export default CameraNotice;
