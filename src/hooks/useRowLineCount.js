import {useWindowDimensions} from 'react-native';

const MIN_WRAPPING_FONT_SCALE = 1.3;

/** Returns the numberOfLines of the texts of a list row: one, or two when the text is enlarged. */
export const useRowLineCount = () =>
  useWindowDimensions().fontScale >= MIN_WRAPPING_FONT_SCALE ? 2 : 1;
