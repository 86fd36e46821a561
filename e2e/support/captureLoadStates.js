const {captureScreen} = require('./captureScreen');
const {getButton} = require('./chatActions');
const {expect} = require('./fixtures');

/**
 * Captures <name>-loading and <name>-failed of the screen that openScreen() opens, by holding
 * the requests to urlPattern and then failing them. Later requests reach the server.
 */
const captureLoadStates = async (page, name, urlPattern, openScreen) => {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(urlPattern, async route => {
    await release;
    await route.fulfill({status: 502});
  });
  await openScreen();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${name}-failed`);
  await page.unroute(urlPattern);
};

module.exports = {captureLoadStates};
