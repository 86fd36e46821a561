import {useWindowDimensions} from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;
const LARGE_TEXT_COMPACT_HEIGHT_LIMIT = 820;
const LARGE_FONT_SCALE = 1.5;

/** True on a short screen, and when large text leaves as little room. */
export const useIsCompactHeight = () => {
  const {height, fontScale} = useWindowDimensions();
  const heightLimit =
    fontScale >= LARGE_FONT_SCALE
      ? LARGE_TEXT_COMPACT_HEIGHT_LIMIT
      : COMPACT_HEIGHT_LIMIT;
  return height < heightLimit;
};
