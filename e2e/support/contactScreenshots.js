const {captureScreen} = require('./captureScreen');
const {expect} = require('./fixtures');

/** Captures the screen as contact-<name> once text is on it. */
const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `contact-${name}`);
};

module.exports = {captureWithText};
