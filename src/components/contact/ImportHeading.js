import {View} from 'react-native';
import IconTile from '../IconTile';
import Typography from '../Typography';

const ImportHeading = ({icon, tone, title, message}) => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    className="items-center px-8 pb-2 pt-6">
    <IconTile icon={icon} tone={tone} size={72} />
    <Typography role="heading" variant="title" className="mt-4 text-center">
      {title}
    </Typography>
    <Typography color="text-secondary" className="mt-1 text-center">
      {message}
    </Typography>
  </View>
);

export default ImportHeading;
