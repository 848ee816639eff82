import { OUTAGE_REQUEST_INTERVAL_MS } from '../config/limits';
import { isWithinAge } from './freshness';

const MAX_OUTAGE_AGE_MS = 3 * OUTAGE_REQUEST_INTERVAL_MS;

function getUnits(outages, unitType, nowMs) {
  return outages
    .filter((outage) => outage.unitType === unitType)
    .map(({ id, location, description, reason, returnMs }) => ({
      id,
      location,
      description,
      reason,
      // An estimate that has passed says nothing about a unit that is still listed.
      returnMs: returnMs !== null && returnMs > nowMs ? returnMs : null,
    }));
}

/** Returns `{ status: 'known', elevators, escalators }` or `{ status: 'loading' | 'unknown' }`. */
export function getStationOutages({ outageFeed, station, nowMs }) {
  const { outages, fetchedAtMs, connection } = outageFeed;
  if (outages === null || !isWithinAge(fetchedAtMs, MAX_OUTAGE_AGE_MS, nowMs)) {
    return { status: connection === 'pending' ? 'loading' : 'unknown' };
  }

  // A transfer station has one code per level: STN_A01_C01.
  const stationCodes = station.id.split('_');
  const stationOutages = outages.filter(({ stationCode }) => stationCodes.includes(stationCode));
  const elevators = getUnits(stationOutages, 'ELEVATOR', nowMs);

  // After a failed request a cached outage is still a warning, but its absence proves nothing.
  if (connection === 'offline' && elevators.length === 0) return { status: 'unknown' };
  return { status: 'known', elevators, escalators: getUnits(stationOutages, 'ESCALATOR', nowMs) };
}
