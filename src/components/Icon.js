import Ionicons from '@react-native-vector-icons/ionicons';
import {Image} from 'expo-image';
import {useColors} from '../hooks/useColors';

/** A decorative Ionicons glyph, or 'pushpin', which that set lacks. color is a palette token. */
const Icon = ({name, size = 22, color = 'text', style}) => {
  const colorValue = useColors()[color];

  if (name === 'pushpin') {
    return (
      <Image
        alt=""
        source={require('../../assets/pushpin.png')}
        tintColor={colorValue}
        style={[{width: size, height: size}, style]}
      />
    );
  }
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colorValue}
      style={style}
    />
  );
};

export default Icon;
