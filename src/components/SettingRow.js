import clsx from 'clsx';
import {View} from 'react-native';
import {useShowsRowAvatar} from '../hooks/useShowsRowAvatar';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * A row of a Card. With onPress it shows a chevron, unless trailing replaces it. When disabled,
 * only its icon and trailing fade, so that its text stays readable.
 */
const SettingRow = ({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  disabled = false,
  trailing,
  ...touchableProps
}) => {
  const showsIcon = useShowsRowAvatar();
  const isInteractive = Boolean(touchableProps.onPress);
  const Container = isInteractive ? Touchable : View;
  const labelColor = isDestructive ? 'danger' : 'text';
  const accessoryClassName = clsx(disabled && 'opacity-50');
  const chevron = isInteractive && (
    <View className="-ml-2">
      <Icon name="chevron-forward" size={17} color="text-secondary" />
    </View>
  );
  const accessory = trailing === undefined ? chevron : trailing;

  return (
    <Container
      {...(isInteractive && {feedback: 'highlight', disabled, isDimmed: false})}
      className="min-h-[50px] flex-row items-center gap-3 px-3.5 py-2"
      {...touchableProps}>
      {icon && showsIcon && (
        <View className={accessoryClassName}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Typography
            color={disabled ? 'text-secondary' : labelColor}
            className="max-w-full">
            {label}
          </Typography>
          {value !== undefined && (
            <Typography
              color="text-secondary"
              numberOfLines={1}
              className="max-w-full">
              {value}
            </Typography>
          )}
        </View>
        {Boolean(description) && (
          <Typography variant="caption" color="text-secondary">
            {description}
          </Typography>
        )}
      </View>
      {accessory && <View className={accessoryClassName}>{accessory}</View>}
    </Container>
  );
};

export default SettingRow;
