import clsx from 'clsx';
import {View} from 'react-native';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** One in-call control. With isActive it is a switch. icon is an Ionicons name or an element. */
const CallTile = ({label, icon, isActive, ...touchableProps}) => {
  const color = isActive ? 'link' : 'text';

  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      className={clsx(
        'flex-1 items-center justify-center gap-1 rounded-tile border-2',
        isActive
          ? 'border-link bg-primary-soft'
          : 'border-control-background bg-control-background',
      )}
      {...touchableProps}>
      <View className="h-7 justify-center">
        {typeof icon === 'string' ? (
          <Icon name={icon} size={24} color={color} />
        ) : (
          icon
        )}
      </View>
      <Typography
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </Touchable>
  );
};

export default CallTile;
