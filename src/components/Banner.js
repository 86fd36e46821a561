import clsx from 'clsx';
import {View} from 'react-native';
import Icon from './Icon';
import {TONES} from './tones';
import Touchable from './Touchable';
import Typography from './Typography';

/** A notice that stays while its cause lasts. action is {label, onPress}. */
const Banner = ({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  className = 'mx-4 mb-2',
}) => {
  const {className: toneClassName, color} = TONES[tone];

  return (
    <View
      role="alert"
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-control px-3',
        toneClassName,
        className,
      )}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <View className="flex-1 py-2.5">
        <Typography variant="secondary" weight="semibold" color={color}>
          {title}
        </Typography>
        {Boolean(message) && (
          <Typography variant="caption" color={color}>
            {message}
          </Typography>
        )}
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center">
          <Typography variant="secondary" weight="bold" color={color}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
};

export default Banner;
