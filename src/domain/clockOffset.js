import { SECOND_MS } from '../config/limits';

const MAX_UNCORRECTED_OFFSET_MS = 30 * SECOND_MS;
// `Date` has whole seconds and travels for a while. Following that noise would jolt countdowns.
const MEASUREMENT_NOISE_MS = 3 * SECOND_MS;

/** Returns what to add to the device's time, given a response's `serverTimeMs` (or null). */
export function computeClockOffsetMs({ serverTimeMs, deviceTimeMs, previousOffsetMs }) {
  if (serverTimeMs === null) return previousOffsetMs;
  const offsetMs = serverTimeMs - deviceTimeMs;
  if (Math.abs(offsetMs) <= MAX_UNCORRECTED_OFFSET_MS) return 0;
  return Math.abs(offsetMs - previousOffsetMs) <= MEASUREMENT_NOISE_MS
    ? previousOffsetMs
    : offsetMs;
}

/** Returns whether `pastMs` is further ahead of the corrected `nowMs` than a correction explains. */
export function hasClockMovedBack(pastMs, nowMs) {
  return pastMs - nowMs > MAX_UNCORRECTED_OFFSET_MS + MEASUREMENT_NOISE_MS;
}
