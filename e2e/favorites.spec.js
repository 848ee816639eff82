import { expect, test } from '@playwright/test';
import { openPreview } from './preview';

const STATION_NAMES = ['Anacostia', 'Archives', 'Ashburn'];

function getCard(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}\\..*line to`) });
}

async function expectFavorites(page, expectedNames) {
  const cards = getCard(page, `(${STATION_NAMES.join('|')})`);
  await expect(cards).toHaveText(expectedNames.map((name) => new RegExp(`^${name}`)));
}

async function pressCardCenter(page, name) {
  const box = await getCard(page, name).boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return { ...center, height: box.height };
}

async function reloadIntoFavorites(page) {
  await page.reload();
  // The station that was starred last was viewed under 10 minutes ago, so it opens first.
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Favorites' }).click();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await page.getByRole('tab', { name: 'All Stations' }).click();
  for (const name of STATION_NAMES) {
    await page.getByRole('button', { name: new RegExp(`^${name}\\.`) }).click();
    await page.getByRole('button', { name: 'Add to favorites' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expectFavorites(page, STATION_NAMES);
});

test('a swipe removes a favorite, also after a reload', async ({ page }) => {
  const { x, y } = await pressCardCenter(page, 'Archives');
  await page.mouse.move(x - 180, y, { steps: 6 });
  await page.mouse.up();

  await expectFavorites(page, ['Anacostia', 'Ashburn']);
  await reloadIntoFavorites(page);
  await expectFavorites(page, ['Anacostia', 'Ashburn']);
});

test('a drag reorders the favorites, and the order survives a reload', async ({ page }) => {
  const { x, y, height } = await pressCardCenter(page, 'Anacostia');
  // The drag starts after a long press.
  await page.waitForTimeout(800);
  await page.mouse.move(x, y + height + 30, { steps: 20 });
  await page.mouse.up();

  await expectFavorites(page, ['Archives', 'Anacostia', 'Ashburn']);
  await reloadIntoFavorites(page);
  await expectFavorites(page, ['Archives', 'Anacostia', 'Ashburn']);
});
