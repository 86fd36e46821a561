import clsx from 'clsx';
import {View} from 'react-native';
import Icon from '../Icon';
import Pill from '../Pill';
import Touchable from '../Touchable';
import Typography from '../Typography';

const ActionTile = ({icon, label, disabled, className, onPress}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={clsx(
      'min-h-[78px] flex-1 items-center justify-center gap-1.5 rounded-tile px-0.5 py-2',
      className,
    )}>
    <Icon name={icon} size={25} color="link" />
    <Typography
      variant="caption"
      weight="medium"
      color="link"
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}>
      {label}
    </Typography>
  </Touchable>
);

/** The avatar, name and action tiles of a profile. An action is {icon, label, disabled, onPress}. */
const ProfileHeading = ({
  avatar,
  name,
  description,
  isBlocked = false,
  isUnsynchronized = false,
  actions,
  isOnPlainBackground = false,
}) => (
  <View className="items-center px-4">
    {avatar}
    <Typography
      role="heading"
      variant="title"
      className="mt-2.5 max-w-full text-center">
      {name}
    </Typography>
    {Boolean(description) && (
      <Typography
        variant="secondary"
        color="text-secondary"
        className="mt-0.5 max-w-full text-center">
        {description}
      </Typography>
    )}
    {isBlocked && (
      <Pill className="mt-2" tone="danger" icon="ban" label="Blocked" />
    )}
    {isUnsynchronized && (
      <Pill
        className="mt-2"
        tone="warning"
        icon="cloud-upload-outline"
        label="Waiting to sync"
      />
    )}
    <View className="mt-3.5 flex-row gap-2.5 self-stretch">
      {actions.map(action => (
        <ActionTile
          key={action.label}
          {...action}
          className={
            isOnPlainBackground ? 'bg-control-background' : 'bg-surface'
          }
        />
      ))}
    </View>
  </View>
);

export default ProfileHeading;
