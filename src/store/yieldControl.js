import { isWithinWindow } from '../domain/timeWindow';

// A timer costs up to a frame, so yielding after every step would multiply the import's duration.
const IMPORT_SLICE_MS = 16;

/** Returns the `yieldControl` of `importSchedule`, which lets the UI run between slices. */
export function createYieldControl(clock) {
  let startMs = clock.getTimeMs();
  return async () => {
    if (isWithinWindow({ startMs, durationMs: IMPORT_SLICE_MS }, clock.getTimeMs())) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    startMs = clock.getTimeMs();
  };
}
