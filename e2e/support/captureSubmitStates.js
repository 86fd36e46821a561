const {captureScreen} = require('./captureScreen');
const {expect} = require('./fixtures');

/**
 * Captures <name>-loading and <name>-failed of the request to urlPattern that submit() sends, by
 * holding it and then answering 502. failureText is the message that the screen then shows.
 */
const captureSubmitStates = async (
  page,
  {name, urlPattern, submit, failureText = 'server isn’t responding'},
) => {
  const pendingRoute = new Promise(resolve =>
    page.route(urlPattern, resolve, {times: 1}),
  );
  await submit();
  const route = await pendingRoute;
  await captureScreen(page, `${name}-loading`);
  await route.fulfill({status: 502});
  await expect(page.getByText(failureText)).toBeVisible();
  await captureScreen(page, `${name}-failed`);
};

module.exports = {captureSubmitStates};
