const os = require('node:os');
const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./support/chromium');

module.exports = defineConfig({
  testMatch: '*.test.js',
  fullyParallel: true,
  workers: Math.max(2, Math.min(4, os.availableParallelism() - 1)),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
  // A test runs at both sizes unless its title ends in @phone or @desktop.
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
