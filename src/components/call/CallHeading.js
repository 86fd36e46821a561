import {useWindowDimensions, View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import Typography from '../Typography';
import {MAX_CALL_TEXT_SCALE} from './callTextScale';

const MAX_DISPLAY_TITLE_LENGTH = 20;
// The average advance of body text, in points at the default text size.
const CHARACTER_WIDTH = 8.5;
const HORIZONTAL_MARGINS = 32;

/** A subtitle that needs two lines breaks between its details, so that no phone number is split. */
const Subtitle = ({text}) => {
  const {width, fontScale} = useWindowDimensions();
  const textWidth =
    text.length * CHARACTER_WIDTH * Math.min(fontScale, MAX_CALL_TEXT_SCALE);
  const fitsOneLine = textWidth <= width - HORIZONTAL_MARGINS;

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
