const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-quic',
];

/** Returns Playwright launch options for the installed Chromium, with fake media devices. */
const getLaunchOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable',
    );
  }
  // Without a UTF-8 locale, Chromium discards a download's non-ASCII name.
  const env = {...process.env, LC_ALL: 'C.UTF-8'};
  return {executablePath, args: CHROMIUM_ARGUMENTS, env};
};

module.exports = {getLaunchOptions};
