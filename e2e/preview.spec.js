import { expect, test } from '@playwright/test';
import { buildTrip, encodeAlerts, encodeTrips } from '../dev/feedFixtures';
import { openPreview } from './preview';

const CAPTURE_TIME_MS = Date.parse('2026-10-23T20:53:28Z');

function readPreviewTimeMs(page) {
  return page.evaluate(() => globalThis.railcuePreview.services.clock.getTimeMs());
}

test('the default preview says outside the app that its data is simulated', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('navigation')).toContainText('Simulated', { timeout: 150000 });
});

test('the default preview counts trains down', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: /^Metro Center\./ }).click();
  const trains = page.getByRole('button', { name: /^Red line to Glenmont.* minutes$/ });
  const initialLabel = await trains.last().getAttribute('aria-label');

  await page.evaluate(() => globalThis.railcuePreview.services.clock.advance(60000));

  await expect(trains.last()).not.toHaveAttribute('aria-label', initialLabel);
});

test('the preview clock keeps running across a reload', async ({ page }) => {
  await openPreview(page);
  await page.waitForTimeout(2000);
  const timeBeforeReloadMs = await readPreviewTimeMs(page);

  await openPreview(page);

  expect(await readPreviewTimeMs(page)).toBeGreaterThan(timeBeforeReloadMs);
});

test('a capture is replayed at its own timestamp', async ({ page }) => {
  const trip = buildTrip({
    cars: 6,
    stops: [
      ['PF_A01_1', 655],
      ['PF_B11_C', 2400],
    ],
  });
  const encodeBase64 = (bytes) => Buffer.from(bytes).toString('base64');
  const capture = {
    name: 'fixture',
    tripsBase64: encodeBase64(encodeTrips({ trips: [trip], timestampMs: CAPTURE_TIME_MS })),
    alertsBase64: encodeBase64(encodeAlerts({ alerts: [], timestampMs: CAPTURE_TIME_MS })),
  };
  await page.route('/capture.json', (route) => route.fulfill({ json: capture }));
  await openPreview(page);

  await page.getByRole('button', { name: /^Metro Center\./ }).click();

  await expect(page.getByText('5:04 · 6 cars')).toBeVisible();
});
