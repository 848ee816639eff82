import { HOUR_MS } from '../../src/config/limits';
import network from '../../src/data/network.generated.json';
import { getAgencyTimeFields, computeServiceOriginMs } from '../../src/domain/agencyTime';
import { createFakeClock } from '../fakeClock';

const STORAGE_KEY = 'railcue-preview:startedAtMs';
// The clock then returns to 5 PM, so that a preview opened on another day still has trains.
const MAX_RUN_MS = 4 * HOUR_MS;

function getFirstWeekdayEveningMs() {
  const eveningMs = computeServiceOriginMs(network.feedDate) + 17 * HOUR_MS;
  const { weekday } = getAgencyTimeFields(eveningMs);
  const daysUntilMonday = { 6: 2, 0: 1 }[weekday] ?? 0;
  return eveningMs + daysUntilMonday * 24 * HOUR_MS;
}

/** 5 PM on the first weekday of the bundled schedule. */
export const PREVIEW_START_MS = getFirstWeekdayEveningMs();

export function createClockAt(timeMs) {
  return createFakeClock({ offsetMs: timeMs - Date.now() });
}

/** Resolves to a clock that starts at `PREVIEW_START_MS` and keeps running across a reload. */
export async function loadRunningClock(storage) {
  const elapsedMs = Date.now() - Number(await storage.getItem(STORAGE_KEY));
  if (elapsedMs >= 0 && elapsedMs < MAX_RUN_MS) return createClockAt(PREVIEW_START_MS + elapsedMs);
  await storage.setItem(STORAGE_KEY, String(Date.now()));
  return createClockAt(PREVIEW_START_MS);
}
