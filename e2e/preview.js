const { execFileSync } = require('node:child_process');

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const PHONE_VIEWPORT = { width: 390, height: 844 };

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function getLaunchOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      // The map needs WebGL, and the default software renderer logs warnings.
      '--use-angle=swiftshader',
    ],
  };
}

/** Opens the named preview state, or the default preview, and waits for the state's steps. */
async function openPreview(page, stateName = '') {
  await page.goto(`/?frame=none&state=${stateName}`);
  await page.waitForFunction(() => globalThis.railcuePreview);
  await page.evaluate(() => globalThis.railcuePreview.ready);
}

/** Returns an array that collects the page's errors and warnings, and requests to other hosts. */
function collectProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') problems.push(request.url());
  });
  return problems;
}

module.exports = {
  collectProblems,
  getLaunchOptions,
  OFFLINE_ENVIRONMENT,
  openPreview,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
};
