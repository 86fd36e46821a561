import clsx from 'clsx';
import {View} from 'react-native';
import {getWordFitScale} from '../../utils/getWordFitScale';
import Icon from '../Icon';
import Pill from '../Pill';
import Touchable from '../Touchable';
import Typography from '../Typography';

// lineWidth is that of a 320 pt screen.
const NAME_LAYOUT = {fontSize: 20, lineWidth: 288};

// The label's minimum width keeps the tiles equal until enlarged text needs more.
const ActionTile = ({
  icon,
  label,
  isDestructive,
  disabled,
  className,
  onPress,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={clsx(
      'min-h-[78px] grow items-center justify-center gap-1.5 rounded-tile px-0.5 py-2',
      className,
    )}>
    <Icon name={icon} size={25} color={isDestructive ? 'danger' : 'link'} />
    <Typography
      variant="caption"
      weight="medium"
      color={isDestructive ? 'danger' : 'link'}
      maxFontSizeMultiplier={1.4}
      className="min-w-[52px] text-center">
      {label}
    </Typography>
  </Touchable>
);

/** The avatar, name and action tiles of a profile. An action is {icon, label, isDestructive, disabled, onPress}. */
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
      maxFontSizeMultiplier={getWordFitScale(name, NAME_LAYOUT)}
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
    <View className="mt-3.5 flex-row flex-wrap gap-2 self-stretch">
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
