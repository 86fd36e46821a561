import {View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useFitsOneLine} from '../../hooks/useFitsOneLine';
import Typography from '../Typography';
import {MAX_CALL_TEXT_SCALE} from './callTextScale';

const MAX_DISPLAY_TITLE_LENGTH = 20;
const SUBTITLE_LAYOUT = {maxFontScale: MAX_CALL_TEXT_SCALE, reservedWidth: 32};

/** A subtitle that needs two lines breaks between its details, so that no phone number is split. */
const Subtitle = ({text}) => {
  const fitsOneLine = useFitsOneLine(text, SUBTITLE_LAYOUT);

  return (
    <Typography
      color="text-secondary"
      maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
      className="max-w-full text-center">
      {fitsOneLine ? text : text.replace(' · ', '\n')}
    </Typography>
  );
};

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
      maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
      className="max-w-full text-center">
      {title}
    </Typography>
    {Boolean(subtitle) && <Subtitle text={subtitle} />}
  </View>
);

export default CallHeading;
