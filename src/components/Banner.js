import clsx from 'clsx';
import {View} from 'react-native';
import Icon from './Icon';
import {TONES} from './tones';
import Touchable from './Touchable';
import Typography from './Typography';

// A banner does not scroll, so it must leave room for the screen's content.
const MAX_TEXT_SCALE = 1.4;

/** A notice that stays while its cause lasts. action is {label, onPress}; it wraps below enlarged text. */
const Banner = ({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  className = 'mx-4 mb-2',
}) => {
  const {className: toneClassName, color} = TONES[tone];
  const textProps = {color, maxFontSizeMultiplier: MAX_TEXT_SCALE};

  return (
    <View
      role="alert"
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-control px-3',
        toneClassName,
        className,
      )}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-[120px] py-2.5">
          <Typography variant="secondary" weight="semibold" {...textProps}>
            {title}
          </Typography>
          {Boolean(message) && (
            <Typography variant="caption" {...textProps}>
              {message}
            </Typography>
          )}
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="min-h-11 min-w-11 items-center justify-center">
            <Typography variant="secondary" weight="bold" {...textProps}>
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
};

export default Banner;
