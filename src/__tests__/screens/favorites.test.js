import { fireEvent, screen } from '@testing-library/react-native';
import {
  BETHESDA,
  buildGlenmontTrip,
  buildViennaTrip,
  createFavoritesStorage,
  createRiderStorage,
  createTripSource,
  FOGGY_BOTTOM,
  METRO_CENTER,
  METRO_CENTER_LINK,
} from '../support/appFixtures';
import { swipeLeft } from '../support/gestures';
import {
  getButtonLabels,
  openTab,
  press,
  queryHeading,
  renderApp,
  runAction,
} from '../support/renderApp';

async function openFavorites(options) {
  await renderApp({
    storage: createFavoritesStorage([METRO_CENTER, BETHESDA, FOGGY_BOTTOM]),
    ...options,
  });
  await openTab('Favorites');
}

function getFavoriteNames() {
  return getButtonLabels(/ lines?\./).map((label) => label.split('.')[0]);
}

function runAccessibilityAction(name, actionName) {
  const card = screen.getByRole('button', { name });
  return runAction(() => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('a card shows the next train of every direction', async () => {
  await openFavorites({
    source: createTripSource(buildGlenmontTrip(150), buildGlenmontTrip(210), buildViennaTrip(630)),
  });

  expect(getButtonLabels(/^Metro Center/)[0]).toMatch(
    /lines\. Red line to Glenmont, 8 cars, 2 minutes\. Orange line to Vienna, 6 cars, 10 minutes$/,
  );
});

test('a card opens its station', async () => {
  await openFavorites();

  await press(/^Bethesda/);

  expect(queryHeading('Bethesda')).toBeVisible();
});

test('Undo puts a removed station back at its index', async () => {
  await openFavorites();
  await swipeLeft(/^Bethesda/, 250);
  expect(getFavoriteNames()).toEqual(['Metro Center', 'Foggy Bottom-GWU']);

  await press('Undo');

  expect(getFavoriteNames()).toEqual(['Metro Center', 'Bethesda', 'Foggy Bottom-GWU']);
});

test('a short swipe removes nothing, and the card still opens afterwards', async () => {
  await openFavorites();

  await swipeLeft(/^Bethesda/, 60);
  await press(/^Bethesda/);

  expect(queryHeading('Bethesda')).toBeVisible();
});

test.each([
  ['moveUp', ['Bethesda', 'Metro Center', 'Foggy Bottom-GWU']],
  ['moveDown', ['Metro Center', 'Foggy Bottom-GWU', 'Bethesda']],
  ['remove', ['Metro Center', 'Foggy Bottom-GWU']],
])('a screen reader can %s a favorite', async (actionName, expected) => {
  await openFavorites();

  await runAccessibilityAction(/^Bethesda/, actionName);

  expect(getFavoriteNames()).toEqual(expected);
});

test('a favorite that left the schedule is kept and shown as unavailable', async () => {
  await openFavorites({
    storage: createRiderStorage({ favorites: [{ stationId: 'STN_X01', name: 'Monroe Av' }] }),
  });

  expect(screen.getByRole('button', { name: /Monroe Av/ })).toHaveTextContent(
    /Station unavailable/,
  );
});

test('a favorite that cannot be saved is reported', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });
  services.storage.setWriteMode('fail');
  await press('Add to favorites');
  await press('Back');

  await openTab('Favorites');

  expect(screen.getByText('Changes aren’t being saved')).toBeVisible();
});
