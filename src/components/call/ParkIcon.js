import {View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import Typography from '../Typography';

/** The parking sign, which Ionicons lacks. color and letterColor are palette tokens. */
const ParkIcon = ({size, color, letterColor}) => (
  <View
    aria-hidden
    className="items-center justify-center"
    style={{
      width: size,
      height: size,
      borderRadius: size / 4,
      backgroundColor: useColors()[color],
    }}>
    <Typography
      allowFontScaling={false}
      weight="bold"
      color={letterColor}
      style={{fontSize: size * 0.72, lineHeight: size}}>
      P
    </Typography>
  </View>
);

export default ParkIcon;
