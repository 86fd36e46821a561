const {theme} = require('../../tailwind.config');

const SMALL_VIEWPORT = {width: 320, height: 568};
const TEXT_SCALE = 2;

/**
 * Runs in the page. Sets --text-scale on each text element to textScale, or to its
 * maxFontSizeMultiplier. react-native-web drops that prop, so it is read from React's tree.
 */
const applyTextScale = textScale => {
  const getScale = element => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber$'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.maxFontSizeMultiplier) {
        return props.allowFontScaling === false
          ? 1
          : Math.min(textScale, props.maxFontSizeMultiplier);
      }
    }
    return textScale;
  };
  const scaleElements = () =>
    document
      .querySelectorAll('[class*="text-"]:not([style*="--text-scale"])')
      .forEach(element =>
        element.style.setProperty('--text-scale', getScale(element)),
      );

  window.setFontScale(textScale);
  scaleElements();
  new MutationObserver(scaleElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
};

const buildSizeRule = ([name, [fontSize, lineHeight]]) =>
  `html body .text-${name} {
    font-size: calc(${fontSize} * var(--text-scale));
    line-height: calc(${lineHeight} * var(--text-scale));
  }`;

const INPUT_RULE = `html body :is(input, textarea)[class] {
  font-size: calc(${theme.fontSize.body[0]} * var(--text-scale));
}`;

/** Scales text and inputs as a phone does at 200% text size, which a browser has no setting for. */
const enlargeText = async page => {
  await page.evaluate(applyTextScale, TEXT_SCALE);
  await page.addStyleTag({
    content: [
      ...Object.entries(theme.fontSize).map(buildSizeRule),
      INPUT_RULE,
    ].join('\n'),
  });
};

module.exports = {SMALL_VIEWPORT, enlargeText};
