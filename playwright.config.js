const {defineConfig} = require('@playwright/test');
const {getLaunchOptions} = require('./dev/scripts/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120000,
  expect: {timeout: 20000},
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'specs', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: '*.screenshots.js', timeout: 300000},
    {name: 'timings', testMatch: '*.timings.js', timeout: 300000},
  ],
});
