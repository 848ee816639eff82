import { compareText, getOrCreate, groupBy, listUnique } from '../../domain/collections';
import { cleanStationName, getShortStationName } from './names';

// Half of Yellow's trains end at Mt Vernon Sq, which makes it regular; yard moves are under 5%.
const MIN_REGULAR_TERMINAL_SHARE = 0.3;

/** Returns the stations that rail trips serve, in alphabetical order. */
export async function buildStations({ patterns, stopsById, lines }, yieldControl) {
  const platforms = [...stopsById.values()].filter((stop) => stop.type === 'platform');
  const platformsByStation = groupBy(platforms, (platform) => platform.station);
  const stations = [];
  for (const [stop, calls] of groupBy(patterns.flatMap(listCalls), (call) => call.station)) {
    const name = cleanStationName(stop.name);
    if (name === '') throw new Error(`stops.txt: station "${stop.id}" has no stop_name`);
    const lineIds = lines
      .map((line) => line.id)
      .filter((lineId) => calls.some((call) => call.lineId === lineId));
    stations.push({
      id: stop.id,
      name,
      shortName: getShortStationName(name),
      lat: stop.lat,
      lon: stop.lon,
      lineIds,
      platformStopIds: platformsByStation
        .get(stop)
        .map((platform) => platform.id)
        .sort(compareText),
      directionGroups: buildDirectionGroups(calls, lineIds),
    });
    await yieldControl();
  }
  return stations.sort(compareStations);
}

export function compareStations(left, right) {
  return compareText(getSortKey(left), getSortKey(right));
}

function listCalls({ lineId, directionId, stops, noPickupIndexes, tripCount }) {
  const lastIndex = stops.length - 1;
  return stops.map((platform, index) => ({
    station: platform.station,
    platformId: platform.id,
    lineId,
    directionId,
    terminal: stops[lastIndex].station,
    isBoardable: index < lastIndex && !noPickupIndexes.includes(index),
    tripCount,
  }));
}

// Lines are grouped by their usual platform, so that a rare reroute does not merge two levels.
function buildDirectionGroups(calls, lineIds) {
  const groupsByKey = new Map();
  for (const lineId of lineIds) {
    for (const directionId of [0, 1]) {
      const lineCalls = calls.filter(
        (call) => call.isBoardable && call.lineId === lineId && call.directionId === directionId,
      );
      if (lineCalls.length === 0) continue;
      const platformIds = rankByTripShare(lineCalls, 'platformId').map(({ value }) => value);
      const group = getOrCreate(groupsByKey, `${directionId} ${platformIds[0]}`, () => []);
      group.push({ lineId, directionId, platformIds, terminals: listRegularTerminals(lineCalls) });
    }
  }
  return [...groupsByKey.values()].map((members) => ({
    id: `${members[0].lineId}:${members[0].directionId}`,
    label: formatLabel(listUnique(members.flatMap((member) => member.terminals))),
    directionId: members[0].directionId,
    lineIds: members.map((member) => member.lineId),
    platformStopIds: listUnique(members.flatMap((member) => member.platformIds)),
  }));
}

function listRegularTerminals(calls) {
  return rankByTripShare(calls, 'terminal')
    .filter(({ share }, rank) => rank === 0 || share >= MIN_REGULAR_TERMINAL_SHARE)
    .map(({ value }) => value);
}

function rankByTripShare(calls, fieldName) {
  const totalCount = countTrips(calls);
  return [...groupBy(calls, (call) => call[fieldName])]
    .map(([value, group]) => ({ value, share: countTrips(group) / totalCount }))
    .sort((left, right) => right.share - left.share);
}

function countTrips(calls) {
  return calls.reduce((sum, call) => sum + call.tripCount, 0);
}

function formatLabel(terminals) {
  const names = terminals.map((terminal) => getShortStationName(cleanStationName(terminal.name)));
  return `Toward ${names.join(' / ')}`;
}

function getSortKey(station) {
  return station.name.toLowerCase().replaceAll("'", '');
}
