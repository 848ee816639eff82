import { importSchedule } from '../../gtfs/importSchedule';
import { buildScheduleArchive } from './buildScheduleArchive';

export const importFiles = (files) => importSchedule(buildScheduleArchive({ files }));
export const appendRows = (rows) => (text) => `${text}${rows.join('\n')}\n`;
export const replaceText = (pattern, replacement) => (text) => text.replace(pattern, replacement);

// Adds `count` eastbound Red trips that call at `stopIds`.
export function addRedTrips(count, stopIds, prefix = 'EXTRA') {
  const tripIds = Array.from({ length: count }, (_, index) => `${prefix}_${index}`);
  return {
    'trips.txt': appendRows(tripIds.map((tripId) => `RED,DAILY,${tripId},0,`)),
    'stop_times.txt': appendRows(
      tripIds.flatMap((tripId) =>
        stopIds.map(
          (stopId, index) => `${tripId},09:0${index}:00,09:0${index}:00,${stopId},${index},0`,
        ),
      ),
    ),
  };
}

export function combineFiles(first, second) {
  return Object.fromEntries(
    Object.keys(first).map((name) => [name, (text) => second[name](first[name](text))]),
  );
}
