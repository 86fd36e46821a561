import {ActivityIndicator} from 'react-native';
import {useColors} from '../hooks/useColors';

const Spinner = ({size = 'small', color = 'link'}) => (
  <ActivityIndicator
    aria-label="Loading"
    size={size}
    color={useColors()[color]}
  />
);

export default Spinner;
