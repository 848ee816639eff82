import { act, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createFakeAppState } from '../../../dev/fakeAppState';
import { buildAlert } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { App } from '../../App';
import { MINUTE_MS } from '../../config/limits';
import { buildGlenmontTrip, createTripSource, METRO_CENTER_LINK } from '../support/appFixtures';
import {
  advanceTime,
  getButtonLabels,
  killApp,
  openTab,
  press,
  queryHeading,
  renderApp,
  renderWithServices,
  runAction,
  skipTime,
} from '../support/renderApp';

/** Views Metro Center, relaunches with a feed that never answers, and stops at the first frame. */
async function renderFirstFrameAfter(elapsedMs) {
  const source = createTripSource(buildGlenmontTrip(750));
  const firstRun = await renderApp({ source, initialUrl: METRO_CENTER_LINK });
  await killApp(firstRun.services);
  skipTime(elapsedMs);

  const services = createFakeServices({
    storage: firstRun.services.storage,
    loadMapComponent: jest.fn(),
  });
  services.transitFeed.setMode('slow');
  jest.spyOn(services.scheduleRepository, 'getTimetable');
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

test('the first frame of a resume has the cached trains, before any request settles', async () => {
  await renderFirstFrameAfter(2 * MINUTE_MS);

  expect(getButtonLabels(/line to/)).toEqual(['Red line to Glenmont, 8 cars, 10 minutes']);
});

test('the first frame of a resume loads neither the map nor the timetable', async () => {
  const services = await renderFirstFrameAfter(2 * MINUTE_MS);

  expect(services.loadMapComponent).not.toHaveBeenCalled();
  expect(services.scheduleRepository.getTimetable).not.toHaveBeenCalled();
});

test('a resume with an expired cache shows the loading state, not "unavailable"', async () => {
  await renderFirstFrameAfter(6 * MINUTE_MS);

  expect(screen.getAllByRole('progressbar')).toHaveLength(4);
  expect(screen.queryByText('Live times unavailable.')).toBeNull();
});

test('the splash screen stays until the first screen renders', async () => {
  const services = createFakeServices();
  services.storage.setReadMode('slow');

  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(services.splashScreen.isHidden()).toBe(false);

  await act(async () => services.storage.setReadMode('ok'));
  expect(services.splashScreen.isHidden()).toBe(true);
});

test('a launch into a station does not ask for the location', async () => {
  const { services } = await renderApp({
    initialUrl: METRO_CENTER_LINK,
    location: { permission: 'undetermined' },
  });

  expect(await services.location.getPermission()).toBe('undetermined');
});

test('a launch from a notification opens its alert expanded', async () => {
  const alerts = [buildAlert({ id: 'red-1' }), buildAlert({ id: 'blue-1', lineIds: ['BLUE'] })];

  await renderApp({ source: createCannedSource({ alerts }), initialAlertId: 'blue-1' });

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Delays on Blue/);
});

test('a notification pressed while the splash screen shows opens its alert', async () => {
  const services = createFakeServices({ source: createCannedSource({ alerts: [buildAlert()] }) });
  services.storage.setReadMode('slow');
  await renderWithServices(services);

  await runAction(() => services.notifications.pressAlert('alert-1'));
  await runAction(() => services.storage.setReadMode('ok'));

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Delays on Red/);
});

test('a launch link that never resolves does not hold the splash screen', async () => {
  const services = createFakeServices();
  services.systemLinks.getInitialUrl = () => new Promise(() => {});
  await renderWithServices(services);

  await advanceTime(1000);

  expect(queryHeading('Nearby')).toBeVisible();
});

describe('a launch for a background task', () => {
  async function launchInBackground() {
    const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });
    await killApp(services);
    skipTime(5 * MINUTE_MS);
    const appState = createFakeAppState({ state: 'background' });
    return renderApp({ storage: services.storage, appState });
  }

  test('does not read the position', async () => {
    const { services } = await launchInBackground();

    expect(services.location.getReadCount()).toBe(0);
  });

  test('chooses the first screen only when the rider opens the app', async () => {
    const { services } = await launchInBackground();
    skipTime(60 * MINUTE_MS);

    await runAction(services.appState.returnToForeground);

    expect(queryHeading('Nearby')).toBeVisible();
  });
});

describe('after a render failure', () => {
  async function failToRenderMap() {
    // React reports the caught error.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({
      loadMapComponent() {
        throw new Error('The map cannot load.');
      },
    });
    await openTab('Map');
  }

  afterEach(() => jest.restoreAllMocks());

  test('the error screen shows', async () => {
    await failToRenderMap();

    expect(queryHeading('Something went wrong')).toBeVisible();
  });

  test('Try again opens Nearby', async () => {
    await failToRenderMap();

    await press('Try again');

    expect(queryHeading('Nearby')).toBeVisible();
  });
});
