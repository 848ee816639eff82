import geometry from '../../data/geometry.generated.json';
import network from '../../data/network.generated.json';
import timetable from '../../data/timetable.generated.json';
import { computeDistanceMeters } from '../../domain/distance';
import { indexNetwork } from '../../domain/networkIndex';
import { getStationTimetable } from '../../domain/timetable';
import { importSchedule } from '../../gtfs/importSchedule';
import { readFeedFile } from './readFeeds';

const FEED_DATES = ['2026-10-22', '2025-06-24'];
const UNCLEAN_NAME_PATTERN =
  /metrorail|entrance|\d(Th|Nd|Rd|St)\b|\b(\w+) \2\b|\.| {2}|^\W| - |\b(?!NW|NE|SW|SE|DOT)[A-Z]{2,}\b/;

const schedules = {};
const readArchive = (feedDate) => readFeedFile('schedule', `rail-gtfs-static-${feedDate}.zip`);

beforeAll(async () => {
  for (const feedDate of FEED_DATES)
    schedules[feedDate] = await importSchedule(readArchive(feedDate));
});

test('the bundled data equals a fresh import', () => {
  expect(schedules['2026-10-22']).toEqual({ network, geometry, timetable });
});

describe.each([
  ['2026-10-22', 240],
  ['2025-06-24', 239],
])('the schedule of %s', (feedDate, entranceCount) => {
  test(`has 98 stations and ${entranceCount} entrances`, () => {
    const { stations, entrances } = schedules[feedDate].network;

    expect([stations.length, entrances.length]).toEqual([98, entranceCount]);
  });

  test('has the six rail lines', () => {
    const { lines } = schedules[feedDate].network;

    expect(lines.map(({ id, name, letter }) => `${id} ${name} ${letter}`)).toEqual([
      'RED Red R',
      'BLUE Blue B',
      'GREEN Green G',
      'ORANGE Orange O',
      'SILVER Silver S',
      'YELLOW Yellow Y',
    ]);
  });

  test('has clean entrance names', () => {
    const names = schedules[feedDate].network.entrances.map((entrance) => entrance.name);

    expect(names.filter((name) => UNCLEAN_NAME_PATTERN.test(name))).toEqual([]);
  });

  test.each(['name', 'shortName'])('has no entrance %s twice in a station', (field) => {
    const { entrances } = schedules[feedDate].network;

    const keys = new Set(entrances.map((entrance) => `${entrance.stationId} ${entrance[field]}`));

    expect(keys.size).toBe(entranceCount);
  });

  test('has track that ends within 100 m of its stations', () => {
    const { stationsById } = indexNetwork(schedules[feedDate].network);
    const measureGap = (stationId, [lon, lat]) =>
      computeDistanceMeters(stationsById.get(stationId), { lat, lon });

    const gapsMeters = schedules[feedDate].geometry.segments.flatMap((segment) => [
      measureGap(segment.fromStationId, segment.coordinates[0]),
      measureGap(segment.toStationId, segment.coordinates.at(-1)),
    ]);

    expect(gapsMeters).toHaveLength(200);
    expect(Math.max(...gapsMeters)).toBeLessThan(100);
  });
});

test('both schedules give every station the same id and name', () => {
  const listNames = ({ stations }) => stations.map(({ id, name }) => `${id} ${name}`);

  expect(listNames(schedules['2025-06-24'].network)).toEqual(listNames(network));
});

test('entrance names differ only at U St, whose entrances the agency renamed', () => {
  const namesById = new Map(network.entrances.map(({ id, name }) => [id, name]));

  const renamed = schedules['2025-06-24'].network.entrances.filter(
    ({ id, name }) => namesById.get(id) !== name,
  );

  expect(renamed.map(({ id }) => id).sort()).toEqual(['ENT_E03_E', 'ENT_E03_W', 'ENT_E03_W_EL']);
});

test('Metro Center has four direction groups', () => {
  const { directionGroups } = indexNetwork(network).stationsById.get('STN_A01_C01');

  expect(directionGroups.map((group) => group.label)).toEqual([
    'Toward Glenmont',
    'Toward Shady Grove',
    'Toward Largo / New Carrollton',
    'Toward Franconia / Vienna / Ashburn',
  ]);
});

test.each([
  ['ENT_N01_E_EL', 'shortName', 'Elevator (west)'],
  ['ENT_N02_W_EL', 'shortName', 'Elevator (north)'],
  ['ENT_B10_E', 'name', 'Georgia Ave & Reedie Dr (east)'],
  ['ENT_F07_S', 'name', 'Alabama Ave & 13th St SE (south)'],
])('%s has the %s "%s"', (entranceId, field, expected) => {
  expect(network.entrances.find(({ id }) => id === entranceId)[field]).toBe(expected);
});

test('18 entrances at 5 stations have a sign letter', () => {
  const stationIds = network.entrances
    .filter((entrance) => entrance.signLetter)
    .map((entrance) => entrance.stationId);

  expect([stationIds.length, new Set(stationIds).size]).toEqual([18, 5]);
});

test('entrance to platform takes 59 to 464 s, with a median of 187 s', () => {
  const seconds = network.entrances
    .map((entrance) => entrance.platformSeconds)
    .filter((value) => value !== null)
    .sort((left, right) => left - right);

  expect([seconds.length, seconds[0], seconds[119], seconds.at(-1)]).toEqual([239, 59, 187, 464]);
});

test('on a Friday at 5 PM, every line runs every 3 to 20 minutes at every station', () => {
  const networkIndex = indexNetwork(network);
  const nowMs = Date.parse('2026-10-23T17:00-04:00');

  const rows = network.stations.flatMap(
    (station) => getStationTimetable({ timetable, networkIndex, station, nowMs }).rows,
  );

  expect(new Set(rows.map((row) => row.lineId)).size).toBe(6);
  expect(rows.filter((row) => !(row.headwayMinutes >= 3 && row.headwayMinutes <= 20))).toEqual([]);
});

test.each([0.1, 0.5, 0.9])('a bit flipped at %s of the archive is refused', async (fraction) => {
  const bytes = readArchive('2026-10-22');
  bytes[Math.floor(bytes.length * fraction)] ^= 1;

  await expect(importSchedule(bytes)).rejects.toThrow(/^(shapes|stop_times)\.txt/);
});
