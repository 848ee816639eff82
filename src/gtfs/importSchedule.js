import { openArchive } from './schedule/archive';
import { buildTimetable } from './schedule/buildTimetable';
import { readCalendars, readFeedStartDate } from './schedule/calendar';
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
 * return to the event loop. Rejects with an Error that names the cause.
 */
export async function importSchedule(zipBytes, { yieldControl = async () => {} } = {}) {
  const archive = await openArchive(zipBytes, yieldControl);
  const { lines, routeIds } = await readLines(archive);
  const stopsById = await readStops(archive);
  const calendarsById = await readCalendars(archive);
  const patterns = await buildPatterns(
    await readTrips(archive, { lines, routeIds, stopsById }),
    yieldControl,
  );
  const timetable = await buildTimetable({ patterns, calendarsById }, yieldControl);
  const stations = await buildStations({ patterns, stopsById, lines }, yieldControl);
  const edgesByStopId = await readPathways(archive, stopsById);
  const network = {
    feedDate: (await readFeedStartDate(archive)) ?? timetable.startDate,
    lines: lines.filter((line) => patterns.some((pattern) => pattern.lineId === line.id)),
    stations,
    entrances: await buildEntrances({ stations, stopsById, edgesByStopId }, yieldControl),
  };
  const geometry = await readGeometry(archive, { patterns, lines }, yieldControl);
  return { network, geometry, timetable };
}

/** Throws if `schedule` has under half as many stations as `currentNetwork`. */
export function assertScheduleCoversNetwork(schedule, currentNetwork) {
  const stationCount = schedule.network.stations.length;
  const currentCount = currentNetwork.stations.length;
  if (stationCount < currentCount / 2) {
    throw new Error(
      `Schedule has ${stationCount} stations, under half of the current ${currentCount}`,
    );
  }
}
