import {useWindowDimensions} from 'react-native';

// In points at the default text size. Below it, a phone number beside an avatar needs three lines.
const MIN_AVATAR_ROW_WIDTH = 190;

/** False when enlarged text needs the width that a list row's avatar takes. */
export const useShowsRowAvatar = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= MIN_AVATAR_ROW_WIDTH;
};
