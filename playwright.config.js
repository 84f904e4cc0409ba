const { defineConfig } = require('@playwright/test');
const { launchOptions, PHONE } = require('./test/support/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, viewport: PHONE, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  // A development build, since only that one prints React's warnings.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run dev',
        env: { PORT: '0' },
        wait: { stdout: /is at (?<preview_url>http\S+)/ },
        timeout: 600_000,
      },
});
