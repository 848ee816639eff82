import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../dev/fakeClock';
import { buildAlert, buildOutage } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { HOUR_MS } from '../../config/limits';
import {
  buildGlenmontTrip,
  buildViennaTrip,
  createTripSource,
  METRO_CENTER_LINK,
} from '../support/appFixtures';
import {
  advanceTime,
  getButtonLabels,
  press,
  queryHeading,
  renderApp,
  runAction,
  skipTime,
} from '../support/renderApp';

function openMetroCenter(options) {
  return renderApp({ initialUrl: METRO_CENTER_LINK, ...options });
}

describe('arrivals', () => {
  test('a transfer station has a heading for each of its four directions', async () => {
    await openMetroCenter({ source: createTripSource(buildGlenmontTrip(300)) });

    expect(screen.getAllByRole('heading', { name: /^Toward / })).toHaveLength(4);
  });

  test('at a transfer station, a chip narrows the trains to one platform level', async () => {
    await openMetroCenter({
      source: createTripSource(buildGlenmontTrip(330), buildViennaTrip(90)),
    });

    await press('Blue, Orange, Silver lines', 'radio');

    expect(getButtonLabels(/line to/)).toEqual(['Orange line to Vienna, 6 cars, arriving']);
  });

  test('each train is one sentence, in the order of the directions', async () => {
    await openMetroCenter({
      source: createTripSource(
        buildViennaTrip(90),
        buildGlenmontTrip(330, { cars: null }),
        buildGlenmontTrip(10),
      ),
    });

    expect(getButtonLabels(/line to/)).toEqual([
      'Red line to Glenmont, 8 cars, boarding',
      'Red line to Glenmont, 5 minutes',
      'Orange line to Vienna, 6 cars, arriving',
    ]);
  });

  test.each([
    [false, '5:05 · 8 cars'],
    [true, '17:05 · 8 cars'],
  ])('with uses24HourClock %s a row reads "%s"', async (uses24HourClock, expected) => {
    await openMetroCenter({
      clock: createFakeClock({ uses24HourClock }),
      source: createTripSource(buildGlenmontTrip(330)),
    });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('the footer counts the age of the data', async () => {
    await openMetroCenter();

    await advanceTime(12000);

    expect(screen.getByText('Updated 12 s ago')).toBeVisible();
  });

  test('a station that the feed lacks says so without an error', async () => {
    await openMetroCenter();

    expect(queryHeading('No predictions right now')).toBeVisible();
  });

  test.each(['slow', 'down', 'refuse'])(
    'a feed in mode "%s" brings the offline banner',
    async (mode) => {
      const { services } = await openMetroCenter({
        source: createTripSource(buildGlenmontTrip(330)),
      });
      services.transitFeed.setMode(mode);

      await advanceTime(28000);

      expect(screen.getByText('Offline – times from 5:00 PM')).toBeVisible();
    },
  );
});

describe('alert banner', () => {
  test('opens its alert expanded', async () => {
    await openMetroCenter({ source: createCannedSource({ alerts: [buildAlert()] }) });

    await press(/Delays on Red/);

    expect(screen.getByRole('button', { name: /Delays on Red/, expanded: true })).toBeVisible();
  });

  test('leaves a way back to the station', async () => {
    await openMetroCenter({ source: createCannedSource({ alerts: [buildAlert()] }) });
    await press(/Delays on Red/);

    await press('Back to Metro Center');

    expect(queryHeading('Metro Center')).toBeVisible();
  });

  test('names the further alerts', async () => {
    const alerts = [buildAlert(), buildAlert({ id: 'alert-2', lineIds: ['BLUE'] })];

    await openMetroCenter({ source: createCannedSource({ alerts }) });

    expect(screen.getByText('Also: Delays on Blue')).toBeVisible();
  });

  test('is absent for an alert on another line', async () => {
    await openMetroCenter({
      source: createCannedSource({ alerts: [buildAlert({ lineIds: ['GREEN'] })] }),
    });

    expect(screen.queryByText(/Delays/)).toBeNull();
  });
});

describe('exits and outages', () => {
  test('each entrance is a row with its sign letter and step-free status', async () => {
    await openMetroCenter();

    expect(getButtonLabels(/On map$/).map((label) => label.replace(/,.*?\./, '.'))).toEqual([
      'Exit A. Not step-free. On map',
      'Exit A. Step-free. On map',
      'Exit B. Not step-free. On map',
      'Exit C. Not step-free. On map',
      'Exit D. Not step-free. On map',
    ]);
  });

  test('an elevator outage is listed', async () => {
    await openMetroCenter({ source: createCannedSource({ outages: [buildOutage()] }) });

    expect(screen.getByText('Elevator out of service')).toBeVisible();
  });

  test('a step-free exit carries the warning of an elevator outage', async () => {
    await openMetroCenter({ source: createCannedSource({ outages: [buildOutage()] }) });

    expect(getButtonLabels(/elevator out at this station/)).toEqual([
      'Exit A, 12th & G St NW elevator. Step-free. 1 elevator out at this station. On map',
    ]);
  });

  test('escalator outages are one row that expands', async () => {
    const outages = ['A01W01', 'A01W02'].map((unitName) =>
      buildOutage({ unitName, unitType: 'ESCALATOR' }),
    );
    await openMetroCenter({ source: createCannedSource({ outages }) });
    expect(screen.queryAllByText(/Escalator between/)).toHaveLength(0);

    await press('2 escalators out of service');

    expect(screen.getAllByText(/Escalator between/)).toHaveLength(2);
  });

  test('a failed outage feed does not imply that the elevators work', async () => {
    const { services } = await renderApp();
    services.transitFeed.setMode('down', 'outages');

    await press(/^Metro Center/);

    expect(screen.getByText('Couldn’t check elevators')).toBeVisible();
    expect(screen.queryByText('No elevator outages reported')).toBeNull();
  });

  test('an open station requests the outage feed twice in 11 minutes', async () => {
    const { services } = await openMetroCenter();

    for (let minute = 0; minute < 11; minute++) await advanceTime(60000);

    expect(services.transitFeed.requests.filter(({ kind }) => kind === 'outages')).toHaveLength(2);
  });
});

describe('timetable', () => {
  test('shows the scheduled first and last train and the frequency offline', async () => {
    const { services } = await renderApp();
    await runAction(() => services.connectivity.setConnected(false));

    await press(/^Metro Center/);

    expect(
      screen.getByLabelText(
        'Red line to Glenmont, scheduled. First 5:33 AM. Last 12:10 AM. About every 4 min now',
      ),
    ).toBeVisible();
  });

  test('at night, "No predictions right now" is followed by the first train', async () => {
    skipTime(9 * HOUR_MS);

    await openMetroCenter();

    expect(screen.getByText(/The first train is scheduled for 5:\d\d AM\.$/)).toBeVisible();
  });

  test('is absent past the end of its calendar, while live arrivals still show', async () => {
    jest.setSystemTime(Date.parse('2027-06-01T21:00:00Z'));

    await openMetroCenter({ source: createTripSource(buildGlenmontTrip(330)) });

    expect(queryHeading(/Timetable/)).toBeNull();
    expect(getButtonLabels(/line to/)).toHaveLength(1);
  });
});
