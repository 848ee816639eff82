/** Runs at `Date.now() + offsetMs`, so it also follows Jest's fake timers. */
export function createFakeClock({ offsetMs = 0, uses24HourClock = false } = {}) {
  let currentOffsetMs = offsetMs;
  return {
    getTimeMs: () => Date.now() + currentOffsetMs,
    uses24HourClock: () => uses24HourClock,
    advance(durationMs) {
      currentOffsetMs += durationMs;
    },
  };
}
