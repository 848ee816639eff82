import { openArchive } from './schedule/archive';
import { buildTimetable } from './schedule/buildTimetable';
import { readCalendars, readFeedStartDate } from './schedule/calendar';
import { retainClosedStations } from './schedule/closedStations';
import { buildEntrances } from './schedule/entrances';
import { readGeometry } from './schedule/geometry';
import { readLines } from './schedule/lines';
import { readPathways } from './schedule/pathways';
import { buildPatterns } from './schedule/patterns';
import { buildStations } from './schedule/stations';
import { readStops } from './schedule/stops';
import { readTrips } from './schedule/trips';

/**
 * Converts a GTFS zip to the JSON-safe `{ network, geometry, timetable }` (docs/schedule.md).
 * `yieldControl` is awaited after every few milliseconds of work; the caller decides whether to
 * return to the event loop. Stations of `currentNetwork` that are temporarily closed are retained.
 * Rejects with an Error that names the cause.
 */
export async function importSchedule(
  zipBytes,
  { currentNetwork, yieldControl = async () => {} } = {},
) {
  const archive = openArchive(zipBytes, yieldControl);
  const { lines, routeIds } = await readLines(archive);
  const stopsById = await readStops(archive);
  const calendarsById = await readCalendars(archive);
  const patterns = await buildPatterns(
    await readTrips(archive, { lines, routeIds, stopsById, calendarsById }),
    yieldControl,
  );
  const timetable = await buildTimetable({ patterns, calendarsById }, yieldControl);
  const stations = await buildStations({ patterns, stopsById, lines }, yieldControl);
  const edgesByStopId = await readPathways(archive, stopsById);
  const servedNetwork = {
    feedDate: (await readFeedStartDate(archive)) ?? timetable.startDate,
    lines: lines.filter((line) => patterns.some((pattern) => pattern.lineId === line.id)),
    stations,
    entrances: await buildEntrances({ stations, stopsById, edgesByStopId }, yieldControl),
  };
  const network = currentNetwork
    ? retainClosedStations({ network: servedNetwork, currentNetwork, stopsById })
    : servedNetwork;
  const geometry = await readGeometry(archive, { patterns, lines }, yieldControl);
  return { network, geometry, timetable };
}

/** Throws if `schedule` serves under half as many stations as `currentNetwork`. */
export function assertScheduleCoversNetwork(schedule, currentNetwork) {
  const servedStopIds = new Set(schedule.timetable.patterns.flatMap((pattern) => pattern.stopIds));
  const stationCount = schedule.network.stations.filter((station) =>
    station.platformStopIds.some((stopId) => servedStopIds.has(stopId)),
  ).length;
  const currentCount = currentNetwork.stations.length;
  if (stationCount < currentCount / 2) {
    throw new Error(
      `Schedule has ${stationCount} stations, under half of the current ${currentCount}`,
    );
  }
}
