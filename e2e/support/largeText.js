const {theme} = require('../../tailwind.config');

const SMALL_VIEWPORT = {width: 320, height: 568};
const TEXT_SCALE = 2;

/**
 * Doubles every text size, since a browser has no system text size. It ignores
 * maxFontSizeMultiplier, so it is harsher than a phone.
 */
const enlargeText = page =>
  page.addStyleTag({
    content: Object.entries(theme.fontSize)
      .map(
        ([name, [fontSize, lineHeight]]) =>
          `#root .text-${name} {font-size: calc(${fontSize} * ${TEXT_SCALE}); line-height: calc(${lineHeight} * ${TEXT_SCALE})}`,
      )
      .join('\n'),
  });

module.exports = {SMALL_VIEWPORT, enlargeText};
