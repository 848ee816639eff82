const { defineConfig } = require('@playwright/test');
const {
  getLaunchOptions,
  OFFLINE_ENVIRONMENT,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
} = require('./e2e/preview');

const baseURL = `http://localhost:${PREVIEW_PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 180000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  reporter: 'list',
  use: { baseURL, viewport: PHONE_VIEWPORT, launchOptions: getLaunchOptions() },
  webServer: {
    command: `npm run dev -- --localhost --port ${PREVIEW_PORT}`,
    url: baseURL,
    env: OFFLINE_ENVIRONMENT,
    reuseExistingServer: !process.env.CI,
    timeout: 180000,
  },
});
