import clsx from 'clsx';
import {View} from 'react-native';
import {avatarColors} from '../theme/palettes';
import {getInitials} from '../utils/names';
import Icon from './Icon';
import Typography from './Typography';

// Grey is kept for a number with no name.
const [UNKNOWN_PARTY_COLOR, ...NAMED_PARTY_COLORS] = avatarColors;

const PRESENCE_CLASSES = {
  available: 'bg-presence-available',
  on_call: 'bg-presence-busy',
  do_not_disturb: 'bg-presence-busy',
  offline: 'bg-presence-offline',
};

const selectColor = id => {
  const hash = [...id].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 1000003,
    0,
  );
  return NAMED_PARTY_COLORS[hash % NAMED_PARTY_COLORS.length];
};

/**
 * Initials on a colour chosen by id. icon replaces the initials; a name with no letter
 * shows a person icon. The corner shows either presence or badgeIcon.
 */
const Avatar = ({
  name = '',
  id = name,
  size = 44,
  icon,
  presence,
  badgeIcon,
}) => {
  const initials = icon ? '' : getInitials(name);
  const backgroundColor =
    initials || icon ? selectColor(id) : UNKNOWN_PARTY_COLOR;
  const fontSize = Math.round(size * 0.37);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor}}>
      {initials ? (
        <Typography
          allowFontScaling={false}
          weight="semibold"
          color="on-primary"
          style={{fontSize, lineHeight: Math.round(fontSize * 1.3)}}>
          {initials}
        </Typography>
      ) : (
        <Icon
          name={icon ?? 'person'}
          size={Math.round(size * 0.46)}
          color="on-primary"
        />
      )}
      {presence && (
        <View
          className={clsx(
            'absolute -bottom-px -right-px h-3.5 w-3.5 rounded-full border-2 border-background',
            PRESENCE_CLASSES[presence],
          )}
        />
      )}
      {badgeIcon && (
        <View className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background bg-accept">
          <Icon name={badgeIcon} size={10} color="on-primary" />
        </View>
      )}
    </View>
  );
};

export default Avatar;
