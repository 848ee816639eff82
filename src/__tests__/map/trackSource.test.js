import geometry from '../../data/geometry.generated.json';
import network from '../../data/network.generated.json';
import { indexNetwork } from '../../domain/networkIndex';
import { classifyStations } from '../../map/sources/stationSource';
import { createTrackSource } from '../../map/sources/trackSource';

const networkIndex = indexNetwork(network);
const { features } = createTrackSource({ geometry, networkIndex, scheme: 'light' }).data;

function findSegment(fromName, toName) {
  const getName = (stationId) => networkIndex.stationsById.get(stationId).name;
  return geometry.segments.find(
    (segment) =>
      getName(segment.fromStationId) === fromName && getName(segment.toStationId) === toName,
  );
}

/** Returns the lane of each line that starts (index 0) or ends (index -1) at `coordinates`. */
function getLanes(coordinates, index) {
  const entries = features
    .filter((feature) => String(feature.geometry.coordinates.at(index)) === String(coordinates))
    .map(({ properties }) => [properties.lineId, properties.lane]);
  return Object.fromEntries(entries);
}

test.each([
  ['Rosslyn', 'Foggy Bottom-GWU', { ORANGE: -1, SILVER: 0, BLUE: 1 }],
  ['King St-Old Town', 'Braddock Rd', { BLUE: -0.5, YELLOW: 0.5 }],
  ['Gallery Place', 'Mt Vernon Sq', { YELLOW: -0.5, GREEN: 0.5 }],
  ['Vienna', 'Dunn Loring', { ORANGE: 0 }],
])('lines run side by side from %s to %s', (fromName, toName, expectedLanes) => {
  expect(getLanes(findSegment(fromName, toName).coordinates[0], 0)).toEqual(expectedLanes);
});

test('lines that join at Rosslyn arrive in the lanes in which they leave', () => {
  const fromCourtHouse = findSegment('Court House', 'Rosslyn').coordinates.at(-1);
  const fromArlington = findSegment('Arlington Cemetery', 'Rosslyn').coordinates.at(-1);

  expect({ ...getLanes(fromCourtHouse, -1), ...getLanes(fromArlington, -1) }).toEqual({
    ORANGE: -1,
    SILVER: 0,
    BLUE: 1,
  });
});

test('no line moves sideways by more than a tenth of a lane at once', () => {
  const laneSteps = features.flatMap(({ geometry: { coordinates }, properties }) => {
    const previousLane = getLanes(coordinates[0], -1)[properties.lineId];
    return previousLane === undefined ? [] : [Math.abs(properties.lane - previousLane)];
  });

  expect(laneSteps.length).toBeGreaterThan(100);
  expect(Math.max(...laneSteps)).toBeLessThanOrEqual(0.1);
});

test('transfer stations are those where lines cross, join or part', () => {
  const transfers = classifyStations(networkIndex, geometry).filter(
    (station) => station.isTransfer,
  );

  expect(transfers.map((station) => station.name)).toEqual([
    'East Falls Church',
    'Fort Totten',
    'Gallery Place',
    'King St-Old Town',
    "L'Enfant Plaza",
    'Metro Center',
    'Pentagon',
    'Rosslyn',
    'Stadium-Armory',
  ]);
});
