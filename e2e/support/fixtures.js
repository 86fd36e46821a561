const {test: baseTest, expect} = require('@playwright/test');
const {getServerUrl} = require('./serverApi');

const PHONE_VIEWPORT = {width: 390, height: 844};

const signIn = async (page, {email, password}) => {
  await page.waitForFunction(
    () => window.ringwell?.session.getState().status === 'signedOut',
  );
  await page.evaluate(
    credentials => window.ringwell.session.getState().signIn(credentials),
    {email, password},
  );
  await waitUntilOnline(page);
};

const waitUntilOnline = page =>
  page.waitForFunction(
    () =>
      window.ringwell?.session.getState().stores?.connection.getState()
        .status === 'online',
  );

/** name is 'microphone', 'camera' or 'notifications'. */
const refusePermission = (page, name) =>
  page.evaluate(key => localStorage.setItem(key, 'true'), `refused:${name}`);

const setAirplaneMode = (page, isOn) => page.context().setOffline(isOn);

/** name is 'Chats', 'Calls', 'Contacts' or 'Settings'. */
const openTab = (page, name) =>
  page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();

const test = baseTest.extend({
  /**
   * openPhone(user, options) opens a phone with its own storage and resolves to its page,
   * signed in as user unless that is null. options.preparePage(page) runs before the app
   * loads; other options go to the browser context. An uncaught error fails the test.
   */
  openPhone: async ({browser}, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(
      async (user, {preparePage, ...contextOptions} = {}) => {
        const context = await browser.newContext({
          viewport: PHONE_VIEWPORT,
          locale: 'en-US',
          reducedMotion: 'reduce',
          permissions: [
            'microphone',
            'camera',
            'clipboard-read',
            'clipboard-write',
          ],
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error =>
          pageErrors.push(error.stack ?? error.message),
        );
        await preparePage?.(page);
        await page.goto(
          `${process.env.E2E_PREVIEW_URL}/phone.html?server=${getServerUrl()}`,
        );
        if (user) {
          await signIn(page, user);
        }
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

module.exports = {
  PHONE_VIEWPORT,
  expect,
  openTab,
  refusePermission,
  setAirplaneMode,
  test,
  waitUntilOnline,
};
