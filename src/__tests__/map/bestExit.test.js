import { screen, within } from '@testing-library/react-native';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildOutage } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { buildStoredItems } from '../../../dev/storedItems';
import { openTab, press } from '../support/renderApp';
import {
  finishLoadingMap,
  getLayerFeatures,
  longPressMap,
  renderAppWithMap,
} from './nativeMapDriver';

const NEAR_12TH_AND_F = [-77.0293, 38.89655];
const NEAR_FEDERAL_TRIANGLE = [-77.0285, 38.8935];

const getCard = () => within(screen.getByTestId('map-card'));

async function openMap({ settings, outages = [] }) {
  const app = await renderAppWithMap({
    storage: createFakeStorage(buildStoredItems({ rider: { settings } })),
    source: createCannedSource({ trips: [], alerts: [], outages }),
  });
  await openTab('Map');
  await finishLoadingMap();
  return app;
}

async function openPromptFromMetroCenter() {
  await renderAppWithMap({ initialUrl: 'railcue://station/STN_A01_C01' });
  await press(/Find the best exit/);
  await finishLoadingMap();
}

test('Station Detail leads to the best exit for a pin', async () => {
  await openPromptFromMetroCenter();
  expect(getCard().getByText('Press and hold on your destination')).toBeOnTheScreen();

  await longPressMap(NEAR_12TH_AND_F);

  expect(getCard().getByText('Best exit: 12th & F St NW')).toBeOnTheScreen();
  expect(getCard().getByText(/^90 m from your pin · 70 m closer than D/)).toBeOnTheScreen();
});

test('the pin and its exit are highlighted, also when zoomed out', async () => {
  await openMap({});

  await longPressMap(NEAR_12TH_AND_F);

  expect(getLayerFeatures('pin')[0].geometry.coordinates).toEqual(NEAR_12TH_AND_F);
  expect(getLayerFeatures('best-exit', 13)[0].properties.image).toBe('light-entrance-c-selected');
});

test('a pin nearer to another station names both', async () => {
  await openPromptFromMetroCenter();

  await longPressMap(NEAR_FEDERAL_TRIANGLE);

  expect(getCard().getByRole('heading', { name: 'Federal Triangle' })).toBeOnTheScreen();
  expect(
    getCard().getByText('Metro Center is farther: 410 m from 12th & F St NW.'),
  ).toBeOnTheScreen();
});

test('the distance follows the units setting', async () => {
  await openMap({ settings: { units: 'imperial' } });

  await longPressMap(NEAR_12TH_AND_F);

  expect(getCard().getByText(/^300 ft from your pin/)).toBeOnTheScreen();
});

describe('with step-free exits only', () => {
  const settings = { stepFreeOnly: true };
  const NEAR_13TH_AND_G = [-77.0294, 38.898];

  test('the elevator is chosen over a closer exit', async () => {
    await openMap({ settings });

    await longPressMap(NEAR_13TH_AND_G);

    expect(getCard().getByText('Best exit: 12th & G St NW elevator')).toBeOnTheScreen();
    expect(getCard().queryByText(/elevator out|status unknown/)).toBeNull();
  });

  test('an elevator outage at the station is a warning', async () => {
    await openMap({ settings, outages: [buildOutage({ stationCode: 'C01' })] });

    await longPressMap(NEAR_13TH_AND_G);

    expect(getCard().getByText('1 elevator out at this station')).toBeOnTheScreen();
  });

  test('a failed outage feed does not imply that the elevators work', async () => {
    const { services } = await openMap({ settings });
    services.transitFeed.setMode('down', 'outages');

    await longPressMap(NEAR_13TH_AND_G);

    expect(getCard().getByText('Elevator status unknown')).toBeOnTheScreen();
  });
});
