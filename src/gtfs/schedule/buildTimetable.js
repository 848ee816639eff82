import { compareText } from '../../domain/collections';

/** Returns the compact timetable that src/domain/timetable.js reads. */
export async function buildTimetable({ patterns, calendarsById }, yieldControl) {
  const services = [];
  for (const serviceId of [...calendarsById.keys()].sort(compareText)) {
    const runs = [];
    patterns.forEach((pattern, patternIndex) => {
      const startSeconds = pattern.startSecondsByServiceId.get(serviceId);
      if (startSeconds)
        runs.push({ patternIndex, startSeconds: startSeconds.sort(compareNumbers) });
    });
    if (runs.length > 0) services.push({ ...calendarsById.get(serviceId), runs });
    await yieldControl();
  }

  const dates = services
    .flatMap(({ weekly, addedDates }) =>
      weekly ? [weekly.startDate, weekly.endDate, ...addedDates] : addedDates,
    )
    .sort(compareText);
  if (dates.length === 0) throw new Error('Schedule has no rail trip on any calendar date');

  return {
    startDate: dates[0],
    endDate: dates[dates.length - 1],
    patterns: patterns.map(({ lineId, directionId, stops, offsetSeconds, noPickupIndexes }) => ({
      lineId,
      directionId,
      stopIds: stops.map((stop) => stop.id),
      offsetSeconds,
      noPickupIndexes,
    })),
    services,
  };
}

function compareNumbers(left, right) {
  return left - right;
}
