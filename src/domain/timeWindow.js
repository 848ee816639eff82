/**
 * Returns whether `nowMs` is in the window that opened at `startMs` (null if it never did).
 * A start in the future means that the clock was set back, and must not prolong a wait.
 */
export function isWithinWindow({ startMs, durationMs }, nowMs) {
  return startMs !== null && nowMs >= startMs && nowMs - startMs < durationMs;
}
