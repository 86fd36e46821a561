const MAX_FONT_SCALE = 2;
// The average advance of semibold Inter, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.56;

/**
 * Returns the maxFontSizeMultiplier at which the longest word of text, set in fontSize, fits a line
 * of lineWidth points. A word that overflows at any scale breaks anyway, so it sets no limit.
 */
export const getWordFitScale = (text, {fontSize, lineWidth}) => {
  const words = text.match(/[^\s-]+-?/g) ?? [];
  const scales = words
    .map(word => lineWidth / (word.length * fontSize * CHARACTER_WIDTH_EM))
    .filter(scale => scale >= 1);
  return Math.min(MAX_FONT_SCALE, ...scales);
};
