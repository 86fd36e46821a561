import {useWindowDimensions, View} from 'react-native';
import Avatar from '../Avatar';
import Chip from '../Chip';
import Typography from '../Typography';
import {MAX_CALL_TEXT_SCALE} from './callTextScale';

// The chips wrap below the name when they leave it less than this, at the default text size.
const MIN_NAME_WIDTH = 112;

export const CallCardChip = chipProps => (
  <Chip maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE} {...chipProps} />
);

/** A call other than the current one. children are its CallCardChips, and footer goes below them. */
const CallCard = ({title, avatar, status, statusColor, footer, children}) => {
  const {fontScale} = useWindowDimensions();
  const minWidth = MIN_NAME_WIDTH * Math.min(fontScale, MAX_CALL_TEXT_SCALE);

  return (
    <View className="mx-4 mb-0.5 mt-1 flex-row flex-wrap items-center justify-end gap-x-2 rounded-card bg-surface px-3 py-1.5">
      <View
        className="min-h-11 flex-1 flex-row items-center gap-2.5"
        style={{minWidth}}>
        <Avatar {...avatar} size={34} />
        <View className="flex-1">
          <Typography
            variant="secondary"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}>
            {title}
          </Typography>
          <Typography
            variant="caption"
            color={statusColor}
            maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}>
            {status}
          </Typography>
        </View>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-x-2">
        {children}
      </View>
      {footer}
    </View>
  );
};

export default CallCard;
