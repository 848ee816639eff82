import { MINUTE_MS, SECOND_MS } from '../config/limits';
import { resolveServiceDay } from './serviceDays';

const HEADWAY_WINDOW_MS = 30 * MINUTE_MS;
const MAX_LOOKAHEAD_DAYS = 7;
// A destination with fewer of a row's trains than this is a yard move, and is not named.
const MIN_DESTINATION_SHARE = 0.2;

/**
 * Returns the first train, last train and current headway of each line and direction. The rows are
 * those of the service day in progress, or after its last train those of the next one.
 */
export function getStationTimetable({ timetable, networkIndex, station, nowMs }) {
  for (let dayOffset = -1; dayOffset <= MAX_LOOKAHEAD_DAYS; dayOffset++) {
    const serviceDay = resolveServiceDay(timetable, nowMs, dayOffset);
    const isOutsideCalendar =
      serviceDay.date > timetable.endDate ||
      (dayOffset === 0 && serviceDay.date < timetable.startDate);
    if (isOutsideCalendar) return { status: 'expired' };

    const series = listDepartureSeries({ timetable, station, serviceDay });
    const nextDepartureMs = Math.min(
      ...series.map(({ timesMs }) => timesMs.find((timeMs) => timeMs >= nowMs) ?? Infinity),
    );
    if (nextDepartureMs === Infinity) continue;

    const rows = series.map((entry) => buildRow(entry, networkIndex, nowMs));
    const isClosed = rows.every((row) => row.firstMs > nowMs);
    return { status: 'ready', serviceDate: serviceDay.date, rows, isClosed, nextDepartureMs };
  }
  return { status: 'ready', serviceDate: null, rows: [], isClosed: true, nextDepartureMs: null };
}

// Returns the sorted departure times of each line and direction that has any on `serviceDay`.
function listDepartureSeries({ timetable, station, serviceDay }) {
  const series = station.directionGroups.flatMap((group) =>
    group.lineIds.map((lineId) => ({ group, lineId, timesMs: [], countsByTerminal: new Map() })),
  );
  for (const { patternIndex, startSeconds } of serviceDay.runs) {
    const pattern = timetable.patterns[patternIndex];
    const entry = series.find(
      ({ group, lineId }) => lineId === pattern.lineId && group.directionId === pattern.directionId,
    );
    const stopIndex = entry ? findBoardingIndex(pattern, station) : -1;
    if (stopIndex === -1) continue;

    const offsetMs = serviceDay.startMs + pattern.offsetSeconds[stopIndex] * SECOND_MS;
    for (let index = 0; index < startSeconds.length; index++) {
      entry.timesMs.push(offsetMs + startSeconds[index] * SECOND_MS);
    }
    const terminalId = pattern.stopIds[pattern.stopIds.length - 1];
    const previousCount = entry.countsByTerminal.get(terminalId) ?? 0;
    entry.countsByTerminal.set(terminalId, previousCount + startSeconds.length);
  }
  for (const { timesMs } of series) timesMs.sort((left, right) => left - right);
  return series.filter(({ timesMs }) => timesMs.length > 0);
}

function findBoardingIndex({ stopIds, noPickupIndexes }, station) {
  const index = stopIds.findIndex((stopId) => station.platformStopIds.includes(stopId));
  return index === stopIds.length - 1 || noPickupIndexes.includes(index) ? -1 : index;
}

function buildRow({ group, lineId, timesMs, countsByTerminal }, networkIndex, nowMs) {
  const destinations = [...countsByTerminal]
    .sort((left, right) => right[1] - left[1])
    .filter(([, count], rank) => rank === 0 || count >= timesMs.length * MIN_DESTINATION_SHARE)
    .map(([stopId]) => networkIndex.stationsByStopId.get(stopId));
  return {
    key: `${group.id}:${lineId}`,
    lineId,
    directionGroupId: group.id,
    destination:
      destinations.length === 1
        ? destinations[0].name
        : destinations.map((terminal) => terminal.shortName).join(' / '),
    firstMs: timesMs[0],
    lastMs: timesMs[timesMs.length - 1],
    headwayMinutes: computeHeadwayMinutes(timesMs, nowMs),
  };
}

// The median of the gap that contains `nowMs` and the gaps that start soon after it.
function computeHeadwayMinutes(timesMs, nowMs) {
  if (nowMs < timesMs[0]) return null;
  const gapsMs = [];
  for (let index = 1; index < timesMs.length; index++) {
    if (timesMs[index - 1] > nowMs + HEADWAY_WINDOW_MS) break;
    if (timesMs[index] >= nowMs) gapsMs.push(timesMs[index] - timesMs[index - 1]);
  }
  if (gapsMs.length === 0) return null;
  gapsMs.sort((left, right) => left - right);
  return Math.max(1, Math.round(gapsMs[Math.floor(gapsMs.length / 2)] / MINUTE_MS));
}
