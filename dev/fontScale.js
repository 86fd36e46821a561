import {Dimensions} from 'react-native';

let fontScale = 1;

// react-native-web reports a fontScale of 1. This listener runs before those of the components.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/** Makes useWindowDimensions report the text size setting that a browser lacks. */
export const setFontScale = scale => {
  fontScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
};
