import { expect, test } from '@playwright/test';
import network from '../src/data/network.generated.json';
import { collectProblems, openPreview } from './preview';

const METRO_CENTER_COORDINATES = [-77.028078, 38.898303];
const EXIT_C_COORDINATES = [-77.028592, 38.897146];

function computeMidpoint(points) {
  return ['lon', 'lat'].map((key) => {
    const values = points.map((point) => point[key]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
}

async function waitForMap(page) {
  await expect(page.getByTestId('map')).toHaveAttribute('data-idle', 'true');
}

/** Calls `callback(map, argument)` in the page, with the maplibre-gl map. */
async function evaluateOnMap(page, callback, argument) {
  const map = await page.getByTestId('map').evaluateHandle((element) => element.map);
  return map.evaluate(callback, argument);
}

async function moveMap(page, center, zoom) {
  await evaluateOnMap(page, (map, view) => void map.jumpTo(view), { center, zoom });
  await waitForMap(page);
}

async function getRenderedValues(page, layerId, propertyName) {
  const values = await evaluateOnMap(
    page,
    (map, [layer, name]) =>
      map.queryRenderedFeatures({ layers: [layer] }).map((feature) => feature.properties[name]),
    [layerId, propertyName],
  );
  return [...new Set(values)].sort();
}

async function clickMap(page, coordinates, options) {
  const { x, y } = await evaluateOnMap(page, (map, lngLat) => map.project(lngLat), coordinates);
  await page.mouse.click(x, y, options);
}

test('check 7: Metro Center has 5 labelled entrances at zoom 16, and none at 15.9', async ({
  page,
}) => {
  await openPreview(page, 'map-system');

  await moveMap(page, METRO_CENTER_COORDINATES, 16);
  expect(await getRenderedValues(page, 'entrance-markers', 'id')).toHaveLength(5);
  expect(await getRenderedValues(page, 'entrance-labels', 'label')).toEqual([
    '11th & G',
    '12th & F',
    '12th & G',
    '13th & G',
    'Elevator',
  ]);

  await moveMap(page, METRO_CENTER_COORDINATES, 15.9);
  expect(await getRenderedValues(page, 'entrance-markers', 'id')).toEqual([]);
  expect(await getRenderedValues(page, 'entrance-labels', 'id')).toEqual([]);
});

test('check 7: every entrance has a marker and a label at zoom 16', async ({ page }) => {
  test.slow();
  await openPreview(page, 'map-system');

  const missingIds = [];
  for (const station of network.stations) {
    const entrances = network.entrances.filter((entrance) => entrance.stationId === station.id);
    await moveMap(page, computeMidpoint(entrances), 16);
    const markerIds = await getRenderedValues(page, 'entrance-markers', 'id');
    const labelIds = await getRenderedValues(page, 'entrance-labels', 'id');
    const entranceIds = entrances.map((entrance) => entrance.id);
    missingIds.push(
      ...entranceIds.filter((id) => !markerIds.includes(id) || !labelIds.includes(id)),
    );
  }

  expect(missingIds).toEqual([]);
});

test('streets, their names and buildings draw from the bundled archive', async ({ page }) => {
  const problems = collectProblems(page);
  await openPreview(page, 'map-entrances');

  expect(await getRenderedValues(page, 'major-street-names', 'name')).toContain('13th St NW');
  expect(await getRenderedValues(page, 'buildings', 'name')).toHaveLength(1);
  expect(problems).toEqual([]);
});

test('no map file is requested before the tab opens', async ({ page }) => {
  const mapUrls = [];
  page.on(
    'request',
    (request) => /mbtiles|\.pbf|worker/.test(request.url()) && mapUrls.push(request.url()),
  );
  await openPreview(page);
  await expect(page.getByText('Metro Center')).toBeVisible();
  expect(mapUrls).toEqual([]);

  await page.getByRole('tab', { name: 'Map' }).click();
  await waitForMap(page);

  expect(mapUrls).toContainEqual(expect.stringContaining('basemap.mbtiles'));
});

test('"On map" centers on each entrance in turn at zoom 18', async ({ page }) => {
  await openPreview(page, 'map-on-map');

  await page.getByRole('button', { name: 'Back to Metro Center' }).click();
  await page.getByRole('button', { name: /12th & F St NW.*On map/ }).click();

  await expect
    .poll(() => evaluateOnMap(page, (map) => [...map.getCenter().toArray(), map.getZoom()]))
    .toEqual([...EXIT_C_COORDINATES, 18].map((value) => expect.closeTo(value, 5)));
});

test('a long press names the best exit', async ({ page }) => {
  await openPreview(page, 'map-entrances');

  await clickMap(page, [-77.0268, 38.8978], { delay: 900 });

  await expect(page.getByText('Best exit: 11th & G St')).toBeVisible();
});

test('a press on a train opens the Train screen', async ({ page }) => {
  await openPreview(page, 'map-trains');
  // North of downtown the stations are far enough apart for a train to be clear of them.
  await moveMap(page, [-77.03, 38.97], 12.2);
  const coordinates = await evaluateOnMap(page, (map) => {
    const isClearOfStations = ({ x, y }) =>
      y > 150 &&
      y < 700 &&
      map.queryRenderedFeatures(
        [
          [x - 14, y - 14],
          [x + 14, y + 14],
        ],
        { layers: ['station-markers'] },
      ).length === 0;
    return map
      .queryRenderedFeatures({ layers: ['trains'] })
      .map((train) => train.geometry.coordinates)
      .find((lngLat) => isClearOfStations(map.project(lngLat)));
  });

  await clickMap(page, coordinates);

  await expect(page.getByRole('heading', { name: 'Train' })).toBeVisible();
});

for (const [fileKind, urlPattern] of [
  ['tiles', /basemap\.mbtiles/],
  ['glyphs', /\.pbf/],
]) {
  test(`markers draw and can be pressed when the ${fileKind} fail`, async ({ page }) => {
    await page.route(urlPattern, (route) => route.abort());
    await openPreview(page, 'map-system');
    await moveMap(page, METRO_CENTER_COORDINATES, 16);
    expect(await getRenderedValues(page, 'station-markers', 'id')).toEqual(['STN_A01_C01']);

    await clickMap(page, EXIT_C_COORDINATES);

    await expect(page.getByText('12th & F St NW')).toBeVisible();
  });
}
