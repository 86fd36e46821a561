import clsx from 'clsx';
import {View} from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  plain: {color: 'link'},
  muted: {color: 'text-secondary'},
  tonal: {className: 'bg-control-background', color: 'text'},
  primary: {className: 'bg-primary', color: 'on-primary'},
  comment: {className: 'bg-comment', color: 'on-primary'},
};

/** A 40 pt disc inside a 44 pt touch target. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = VARIANTS[variant].color,
  size = 22,
  className,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    className={clsx('h-11 w-11 items-center justify-center', className)}
    {...touchableProps}>
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        VARIANTS[variant].className,
      )}>
      <Icon name={icon} size={size} color={color} />
    </View>
  </Touchable>
);

export default IconButton;
