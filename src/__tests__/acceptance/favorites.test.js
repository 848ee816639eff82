import { screen } from '@testing-library/react-native';
import network from '../../data/network.generated.json';
import { createFavoritesStorage, METRO_CENTER, METRO_CENTER_LINK } from '../support/appFixtures';
import { swipeLeft } from '../support/gestures';
import { getButtonLabels, killApp, openTab, press, renderApp } from '../support/renderApp';

const EMPTY_MESSAGE = 'Tap the star on any station to add it here.';

test('check 5: a starred station is in Favorites after a relaunch', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });
  await press('Add to favorites');
  await killApp(services);

  await renderApp({ storage: services.storage });
  await press('Back');
  await openTab('Favorites');

  expect(getButtonLabels(/ lines?\./)).toEqual([expect.stringMatching(/^Metro Center\./)]);
});

test('check 5: swiping the only favorite away brings the empty state back', async () => {
  await renderApp({ storage: createFavoritesStorage([METRO_CENTER]) });
  await openTab('Favorites');

  await swipeLeft(/^Metro Center/, 250);

  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
});

describe('with 20 favorites', () => {
  const stationIds = network.stations.slice(0, 20).map(({ id }) => id);

  async function starAnotherStation() {
    const storage = createFavoritesStorage(stationIds);
    const { services } = await renderApp({ storage, initialUrl: METRO_CENTER_LINK });
    await press('Add to favorites');
    return services;
  }

  test('check 6: starring another station shows the limit toast', async () => {
    await starAnotherStation();

    expect(screen.getByText('Favorites are limited to 20.')).toBeOnTheScreen();
  });

  test('check 6: starring another station leaves the same 20', async () => {
    const services = await starAnotherStation();
    await killApp(services);

    const { favorites } = JSON.parse(services.storage.items['railcue:rider']);
    expect(favorites.map(({ stationId }) => stationId)).toEqual(stationIds);
  });
});
