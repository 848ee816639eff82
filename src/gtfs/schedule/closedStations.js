import { compareLines } from './lines';
import { compareStations } from './stations';

/**
 * Adds to `network` the stations of `currentNetwork` that stops.txt lists but no trip serves, as
 * during a planned shutdown. They are copied, because lines and direction groups derive from trips.
 */
export function retainClosedStations({ network, currentNetwork, stopsById }) {
  const servedStopIds = new Set(network.stations.flatMap(listStopIds));
  // A station whose platforms now have another parent was renumbered, not closed.
  const closedStations = currentNetwork.stations.filter(
    (station) =>
      stopsById.has(station.id) && !listStopIds(station).some((id) => servedStopIds.has(id)),
  );
  const closedLines = currentNetwork.lines.filter(
    ({ id }) =>
      !network.lines.some((line) => line.id === id) &&
      closedStations.some((station) => station.lineIds.includes(id)),
  );
  const closedEntrances = currentNetwork.entrances.filter(({ stationId }) =>
    closedStations.some((station) => station.id === stationId),
  );
  return {
    ...network,
    lines: [...network.lines, ...closedLines].sort(compareLines),
    stations: [...network.stations, ...closedStations].sort(compareStations),
    entrances: [...network.entrances, ...closedEntrances],
  };
}

function listStopIds(station) {
  return [station.id, ...station.platformStopIds];
}
