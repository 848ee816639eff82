import { screen, within } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { openTab, press, queryHeading, renderApp, TEST_START_MS } from '../support/renderApp';
import {
  finishLoadingMap,
  finishLoadingStyle,
  getCameraCommands,
  getCameraProps,
  getLayerFeatures,
  layOutMap,
  pressBackground,
  pressFeature,
  renderAppWithMap,
} from './nativeMapDriver';

const METRO_CENTER = 'STN_A01_C01';
const EXIT_C_COORDINATES = [-77.028592, 38.897146];

const getCard = () => within(screen.getByTestId('map-card'));

async function openMap(options) {
  const app = await renderAppWithMap(options);
  await openTab('Map');
  await finishLoadingMap();
  return app;
}

async function openMapAtExitC() {
  await renderAppWithMap({ initialUrl: `railcue://station/${METRO_CENTER}` });
  await press(/12th & F St NW.*On map/);
  await finishLoadingMap();
}

test('the map is not loaded until its tab opens', async () => {
  const loadMapComponent = jest.fn(() => () => null);
  await renderApp({ loadMapComponent });
  expect(loadMapComponent).not.toHaveBeenCalled();

  await openTab('Map');

  expect(loadMapComponent).toHaveBeenCalledTimes(1);
});

test('the camera is bounded, and the attribution is visible', async () => {
  await openMap();

  expect(getCameraProps()).toMatchObject({ maxBounds: [-77.56, 38.72, -76.78, 39.17], minZoom: 8 });
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});

describe('a station', () => {
  test('has a sector in the color of each of its lines', async () => {
    await openMap();
    const marker = getLayerFeatures('station-markers').find(
      ({ properties }) => properties.id === 'STN_C04',
    );

    const colors = getLayerFeatures('station-sectors')
      .filter(
        ({ geometry }) => String(geometry.coordinates) === String(marker.geometry.coordinates),
      )
      .map(({ properties }) => properties.color);

    expect(colors).toEqual(['#009CDE', '#ED8B00', '#919D9D']);
  });

  test('shows its next trains when pressed', async () => {
    const stops = [
      ['PF_A01_1', 200],
      ['PF_B11_C', 1800],
    ];
    const trips = [buildTrip({ baseMs: TEST_START_MS, stops })];
    await openMap({ source: createCannedSource({ trips, alerts: [], outages: [] }) });

    await pressFeature('station-markers', METRO_CENTER);

    expect(getCard().getByLabelText(/Red line to Glenmont.*3 minutes/)).toBeOnTheScreen();
  });

  test('opens Station Detail from its callout', async () => {
    await openMap();
    await pressFeature('station-markers', METRO_CENTER);

    await press('See arrivals');

    expect(queryHeading('Metro Center')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });

  test('loses its callout when the background is pressed', async () => {
    await openMap();
    await pressFeature('station-markers', METRO_CENTER);

    await pressBackground();

    expect(screen.queryByTestId('map-card')).toBeNull();
  });
});

test('a pressed entrance shows its full name and step-free status', async () => {
  await openMap();

  await pressFeature('entrance-markers', 'ENT_A01_C01_N_EL');

  expect(getCard().getByText('12th & G St NW elevator')).toBeOnTheScreen();
  expect(getCard().getByText('Exit A · Step-free')).toBeOnTheScreen();
});

describe('"On map"', () => {
  test('opens the map on the entrance at zoom 18', async () => {
    await openMapAtExitC();

    expect(getCameraProps().initialViewState).toMatchObject({
      center: EXIT_C_COORDINATES,
      zoom: 18,
    });
  });

  test('highlights only that entrance', async () => {
    await openMapAtExitC();

    const selected = getLayerFeatures('entrance-markers').filter(
      ({ properties }) => properties.isSelected,
    );

    expect(selected.map(({ properties }) => properties.image)).toEqual([
      'light-entrance-c-selected',
    ]);
  });

  test('moves the camera again when repeated for the same entrance', async () => {
    await openMapAtExitC();
    await press('Back to Metro Center');

    await press(/12th & F St NW.*On map/);

    expect(getCameraCommands()).toEqual([
      expect.objectContaining({ center: EXIT_C_COORDINATES, zoom: 18 }),
    ]);
  });

  test('offers no way back once the rider has left the map', async () => {
    await openMapAtExitC();

    await openTab('Alerts');
    await openTab('Map');

    expect(screen.queryByRole('button', { name: 'Back to Metro Center' })).toBeNull();
  });
});

test('a camera move waits until the style has loaded', async () => {
  await renderAppWithMap();
  await openTab('Map');
  await layOutMap();
  await press('Show the whole system');
  expect(getCameraCommands()).toEqual([]);

  await finishLoadingStyle();

  expect(getCameraCommands()).toHaveLength(1);
});

describe('the locate button', () => {
  test('centers on the rider and marks the position', async () => {
    const { services } = await openMap();
    services.location.setPosition({ lat: 38.95, lon: -77.05 });

    await press('Show my location');

    expect(getCameraCommands().at(-1).center).toEqual([-77.05, 38.95]);
    expect(getLayerFeatures('rider')[0].geometry.coordinates).toEqual([-77.05, 38.95]);
  });

  test('asks for the permission first', async () => {
    await renderAppWithMap({
      initialUrl: `railcue://station/${METRO_CENTER}`,
      location: { permission: 'undetermined' },
    });
    await press('Show on map');
    await finishLoadingMap();
    expect(getLayerFeatures('rider')).toEqual([]);

    await press('Show my location');

    expect(getLayerFeatures('rider')).toHaveLength(1);
  });

  test.each([
    [{ permission: 'denied' }, 'Allow location access to see yourself on the map.'],
    [{ mode: 'off' }, 'We couldn’t find you. Check that location is turned on.'],
    [{ position: { lat: 40.75, lon: -73.99 } }, 'You’re outside the area that this map covers.'],
  ])('with location %j explains why the map stays', async (location, message) => {
    await openMap({ location });

    await press('Show my location');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getCameraCommands()).toEqual([]);
  });
});
