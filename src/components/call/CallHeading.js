import {View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import Typography from '../Typography';

const MAX_DISPLAY_TITLE_LENGTH = 20;

/** The centred name and detail line of the ringing and in-call screens. */
const CallHeading = ({title, subtitle}) => (
  <View className="max-w-full items-center gap-1">
    <Typography
      role="heading"
      variant={
        useIsCompactHeight() || title.length > MAX_DISPLAY_TITLE_LENGTH
          ? 'title'
          : 'display'
      }
      maxFontSizeMultiplier={1.5}
      className="max-w-full text-center">
      {title}
    </Typography>
    {Boolean(subtitle) && (
      <Typography color="text-secondary" className="max-w-full text-center">
        {subtitle}
      </Typography>
    )}
  </View>
);

export default CallHeading;
