/** Adds lookup tables to a network from `importSchedule`. */
export function indexNetwork(network) {
  const stationsById = new Map(network.stations.map((station) => [station.id, station]));
  const stationsByStopId = new Map(stationsById);
  const entrancesByStationId = new Map();
  for (const station of network.stations) {
    entrancesByStationId.set(station.id, []);
    for (const stopId of station.platformStopIds) stationsByStopId.set(stopId, station);
  }
  for (const entrance of network.entrances) {
    entrancesByStationId.get(entrance.stationId).push(entrance);
    stationsByStopId.set(entrance.id, stationsById.get(entrance.stationId));
  }
  const linesById = new Map(network.lines.map((line) => [line.id, line]));
  return { ...network, linesById, stationsById, stationsByStopId, entrancesByStationId };
}

/** Returns the lines with the given ids, in the network's display order. */
export function getLines(networkIndex, lineIds) {
  return networkIndex.lines.filter((line) => lineIds.includes(line.id));
}
