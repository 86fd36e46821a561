import {useWindowDimensions} from 'react-native';

// The average advance of body text, in points at the default text size.
const CHARACTER_WIDTH = 8.5;

/** Estimates whether body text, enlarged up to maxFontScale, fits the screen's width less reservedWidth. */
export const useFitsOneLine = (text, {maxFontScale, reservedWidth}) => {
  const {width, fontScale} = useWindowDimensions();
  const textWidth =
    text.length * CHARACTER_WIDTH * Math.min(fontScale, maxFontScale);
  return textWidth <= width - reservedWidth;
};
