const path = require('node:path');
const {ROOT_DIRECTORY} = require('../../dev/scripts/runCommand');
const {expect, PHONE_VIEWPORT} = require('./fixtures');

const VARIANTS = [
  {suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT},
  {suffix: '320', colorScheme: 'light', viewport: {width: 320, height: 640}},
  {suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT},
];

const CONTROL_ROLES = [
  'button',
  'tab',
  'switch',
  'checkbox',
  'radio',
  'textbox',
  'link',
];
const MAX_CAPTURE_COUNT = 6;

const expectNamedControls = async (page, screenName) => {
  for (const role of CONTROL_ROLES) {
    await expect
      .soft(
        page.getByRole(role, {name: /^[\s\uE000-\uF8FF]*$/}),
        `unnamed ${role} on ${screenName}`,
      )
      .toHaveCount(0, {timeout: 100});
  }
};

// Transitions and list layout have no completion event; two equal frames mark their end.
const captureStableFrame = async (page, outputPath) => {
  let previousImage = null;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({path: outputPath});
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
};

/**
 * Writes screenshots/<name>.{light,dark,320}.png, and checks that every control has a name.
 * isMidGesture leaves the pointer where it is.
 */
const captureScreen = async (page, name, {isMidGesture = false} = {}) => {
  await expectNamedControls(page, name);
  if (!isMidGesture) {
    await page.mouse.move(0, 0);
  }
  for (const {suffix, colorScheme, viewport} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await captureStableFrame(
      page,
      path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${suffix}.png`),
    );
  }
};

module.exports = {captureScreen};
