const {captureScreen} = require('./captureScreen');
const {getButton} = require('./chatActions');
const {expect} = require('./fixtures');

/** For screens whose data loads at sign-in: how to answer its request, and what then shows. */
const LOAD_STATES = [
  {
    name: 'loading',
    handleRoute: () => {},
    getIndicator: page => page.getByRole('progressbar'),
  },
  {
    name: 'failed',
    handleRoute: route => route.abort(),
    getIndicator: page => getButton(page, 'Retry'),
  },
];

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

module.exports = {LOAD_STATES, captureLoadStates};
