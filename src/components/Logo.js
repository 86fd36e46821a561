import {Image} from 'expo-image';

const Logo = ({size = 80}) => (
  <Image
    alt=""
    source={require('../../assets/logo.png')}
    style={{width: size, height: size}}
  />
);

export default Logo;
