import clsx from 'clsx';
import {useWindowDimensions, View} from 'react-native';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

const LABEL_FONT_SIZE = 12;
// The width of the longest label, "Bluetooth", in units of its font size.
const MAX_LABEL_WIDTH_EM = 4.7;
const TILES_PER_ROW = 4;
// The margins of a row, the gaps between its tiles, and their borders and padding.
const ROW_SPACING = 94;

/** Labels follow the system's text size until the longest would no longer fit its tile. */
const useLabelStyle = () => {
  const {width, fontScale} = useWindowDimensions();
  const fontSize = Math.min(
    LABEL_FONT_SIZE * fontScale,
    Math.floor((width - ROW_SPACING) / TILES_PER_ROW / MAX_LABEL_WIDTH_EM),
  );
  return {fontSize, lineHeight: Math.round((fontSize * 4) / 3)};
};

/** One in-call control. With isActive it is a switch. icon is an Ionicons name or an element. */
const CallTile = ({label, icon, isActive, ...touchableProps}) => {
  const color = isActive ? 'link' : 'text';
  const labelStyle = useLabelStyle();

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
        allowFontScaling={false}
        style={labelStyle}>
        {label}
      </Typography>
    </Touchable>
  );
};

export default CallTile;
