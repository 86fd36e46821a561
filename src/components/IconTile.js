import clsx from 'clsx';
import {View} from 'react-native';
import Icon from './Icon';
import {TONES} from './tones';

/** An icon, or other children, on a tinted rounded square. */
const IconTile = ({icon, size = 32, tone = 'primary', children}) => (
  <View
    aria-hidden
    className={clsx('items-center justify-center', TONES[tone].className)}
    style={{width: size, height: size, borderRadius: size * 0.3}}>
    {children ?? (
      <Icon
        name={icon}
        size={Math.round(size * (size > 48 ? 0.45 : 0.55))}
        color={TONES[tone].color}
      />
    )}
  </View>
);

export default IconTile;
