import Ionicons from '@react-native-vector-icons/ionicons';
import {useColors} from '../hooks/useColors';

/** A decorative Ionicons glyph. color is a palette token. */
const Icon = ({name, size = 22, color = 'text', style}) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={useColors()[color]}
    style={style}
  />
);

export default Icon;
