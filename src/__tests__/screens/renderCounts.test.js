import { screen } from '@testing-library/react-native';
import network from '../../data/network.generated.json';
import {
  buildGlenmontTrip,
  buildViennaTrip,
  createFavoritesStorage,
  createTripSource,
  METRO_CENTER_LINK,
} from '../support/appFixtures';
import { advanceTime, openTab, press, renderApp } from '../support/renderApp';

// The first train turns from "3 min" to "2 min" at the third tick, and the others do not change.
function createSource() {
  return createTripSource(buildGlenmontTrip(182), buildGlenmontTrip(450), buildViennaTrip(570));
}

function getTextElements() {
  return screen.UNSAFE_root.findAll((element) => element.type === 'Text');
}

/** Returns the text, on any mounted screen, that React renders again during the next second. */
async function getTextRenderedByTick() {
  const previousProps = new Set(getTextElements().map((element) => element.props));
  await advanceTime(1000);
  return getTextElements()
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
}

test('a tick that changes no countdown renders only the footer', async () => {
  await renderApp({ source: createSource(), initialUrl: METRO_CENTER_LINK });
  await advanceTime(1000);

  expect(await getTextRenderedByTick()).toEqual(['Updated 2 s ago']);
});

test('a tick renders the row whose countdown changed and no other row', async () => {
  await renderApp({ source: createSource(), initialUrl: METRO_CENTER_LINK });
  await advanceTime(2000);

  const rowDetails = (await getTextRenderedByTick()).filter((text) => text.includes('cars'));

  expect(rowDetails).toEqual(['5:03 · 8 cars']);
});

test('a tick renders nothing on a screen that is not focused', async () => {
  await renderApp({ source: createSource() });
  await press('Settings');
  await advanceTime(2000);

  expect(await getTextRenderedByTick()).toEqual([]);
});

test.each([1, 20])('a cycle is two requests with %i favorites on screen', async (favoriteCount) => {
  const stationIds = network.stations.slice(0, favoriteCount).map(({ id }) => id);
  const { services } = await renderApp({ storage: createFavoritesStorage(stationIds) });
  await openTab('Favorites');
  services.transitFeed.requests.length = 0;

  await advanceTime(20000);

  expect(services.transitFeed.requests.map(({ kind }) => kind)).toEqual(['trips', 'alerts']);
});
