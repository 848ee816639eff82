import path from 'node:path';
import { expect, test } from '@playwright/test';
import { PREVIEW_STATES } from '../dev/previewStates';
import { collectProblems, openPreview, PHONE_VIEWPORT } from './preview';

// `npm run screenshots` sets these.
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
const width = Number(process.env.SCREENSHOT_WIDTH ?? PHONE_VIEWPORT.width);

const NOTCH_INSETS = { top: 47, bottom: 34 };
const ANIMATION_SETTLE_MS = 900;

test.use({
  viewport: { ...PHONE_VIEWPORT, width },
  deviceScaleFactor: screenshotDirectory ? 2 : 1,
});

async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH_INSETS });
}

for (const colorScheme of ['light', 'dark']) {
  for (const [stateName, { expectedText }] of Object.entries(PREVIEW_STATES)) {
    test(`${stateName} renders in ${colorScheme} with no error or warning`, async ({ page }) => {
      const problems = collectProblems(page);
      await page.emulateMedia({ colorScheme });
      await emulateSafeArea(page);

      await openPreview(page, stateName);

      const content = expectedText ? page.getByText(expectedText) : page.locator('img');
      await expect(content.filter({ visible: true }).first()).toBeVisible();
      if (screenshotDirectory) {
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        const fileName = `${stateName}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(screenshotDirectory, fileName) });
      }
      expect(problems).toEqual([]);
    });
  }
}
