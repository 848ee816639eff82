import { MINUTE_MS, SECOND_MS } from '../../config/limits';
import { getLeaveAdvice } from '../../domain/leaveTime';
import { decodeTripFeed, networkIndex } from '../support/realtimeFeeds';
import { readRecording } from './readFeeds';
import { formatPercent, printFigures } from './reportFigures';

// The margin was fitted to the captures before this time, and to none after it.
const HOLDOUT_START_MS = Date.parse('2026-10-23T21:00:00Z');
// Advice from the end of the recording is for trains whose departure was not recorded.
const OUTCOME_WINDOW_MS = 45 * MINUTE_MS;
const CAPTURE_INTERVAL_MS = MINUTE_MS;
const MINUTES_TO_PLATFORM = [4, 5, 6, 7, 8, 9, 10, 11];

// A finishing trip can leave the feed between two captures, before its last stops become history,
// so a time that is due before the next capture also counts as a departure.
function indexDepartures(captures) {
  const departuresMs = new Map();
  for (const { timeMs, tripFeed } of captures) {
    for (const trip of tripFeed.tripIndex.tripsByKey.values()) {
      for (const stop of trip.stops) {
        if (stop.departureMs === null || stop.departureMs > timeMs + CAPTURE_INTERVAL_MS) continue;
        const station = networkIndex.stationsByStopId.get(stop.stopId);
        departuresMs.set(`${trip.key}@${station.id}`, stop.departureMs);
      }
    }
  }
  return departuresMs;
}

/** A trip that is withdrawn or renumbered before it reaches the station counts as missed. */
function simulateRiders({ timeMs, tripFeed }, departuresMs) {
  return networkIndex.stations.flatMap((station) =>
    MINUTES_TO_PLATFORM.flatMap((minutes) => {
      const secondsToPlatform = minutes * 60;
      const adviceByDirectionId = getLeaveAdvice({
        station,
        tripFeed,
        secondsToPlatform,
        nowMs: timeMs,
      });
      return Object.values(adviceByDirectionId).map(({ tripKey, leaveMs, minutesUntilLeave }) => {
        const departureMs = departuresMs.get(`${tripKey}@${station.id}`) ?? -Infinity;
        const waitSeconds = (departureMs - leaveMs) / SECOND_MS - secondsToPlatform;
        return { waitSeconds, isLeaveNow: minutesUntilLeave === 0 };
      });
    }),
  );
}

function summarizeRiders(name, riders) {
  const waitsSeconds = Float64Array.from(riders, (rider) => rider.waitSeconds)
    .filter((seconds) => seconds >= 0)
    .sort();
  const caughtFraction = waitsSeconds.length / riders.length;
  const medianWaitSeconds = waitsSeconds[Math.floor(waitsSeconds.length / 2)];
  const withdrawnCount = riders.filter((rider) => rider.waitSeconds === -Infinity).length;
  printFigures(
    `Leave time, ${name}: ${formatPercent(caughtFraction)} of ${riders.length} riders ` +
      `catch the train; median wait ${medianWaitSeconds} s; ` +
      `${formatPercent(withdrawnCount / riders.length)} miss a trip that left the feed`,
  );
  return { caughtFraction, medianWaitSeconds };
}

const summaries = {};

beforeAll(() => {
  const captures = readRecording().map(({ timeMs, tripsBytes }) => ({
    timeMs,
    tripFeed: decodeTripFeed(tripsBytes, { fetchedAtMs: timeMs }),
  }));
  const departuresMs = indexDepartures(captures);
  const simulateSpan = (fromMs, toMs) =>
    captures
      .filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs)
      .flatMap((capture) => simulateRiders(capture, departuresMs));

  const holdoutRiders = simulateSpan(HOLDOUT_START_MS, captures.at(-1).timeMs - OUTCOME_WINDOW_MS);
  const ridersBySample = {
    fitted: simulateSpan(0, HOLDOUT_START_MS),
    'held out': holdoutRiders,
    'held out, told "Leave now"': holdoutRiders.filter((rider) => rider.isLeaveNow),
  };
  for (const [name, riders] of Object.entries(ridersBySample)) {
    summaries[name] = summarizeRiders(name, riders);
  }
});

describe.each(['held out', 'held out, told "Leave now"'])('riders in the sample %s', (name) => {
  test('catch at least 98% of the advised trains', () => {
    expect(summaries[name].caughtFraction).toBeGreaterThanOrEqual(0.98);
  });

  test('wait a median of 150 s or less', () => {
    expect(summaries[name].medianWaitSeconds).toBeLessThanOrEqual(150);
  });
});
