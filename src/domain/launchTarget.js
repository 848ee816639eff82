import { MAX_LAST_VIEWED_AGE_MS } from '../config/limits';

const STATION_URL_PATTERN = /^railcue:\/\/station\/([^/?#]+)/i;

export const NEARBY_TARGET = { type: 'nearby' };

function getStationTarget(stationId, networkIndex) {
  return networkIndex.stationsById.has(stationId) ? { type: 'station', stationId } : NEARBY_TARGET;
}

/** Returns the target of a `railcue://station/<id>` link, or null for any other URL. */
export function getLinkTarget(url, networkIndex) {
  const match = STATION_URL_PATTERN.exec(url ?? '');
  return match && getStationTarget(match[1], networkIndex);
}

export function getResumeTarget({ lastViewed, networkIndex, deviceTimeMs }) {
  if (!lastViewed) return NEARBY_TARGET;
  const ageMs = deviceTimeMs - Date.parse(lastViewed.viewedAt);
  const isRecent = ageMs >= 0 && ageMs < MAX_LAST_VIEWED_AGE_MS;
  return isRecent ? getStationTarget(lastViewed.stationId, networkIndex) : NEARBY_TARGET;
}

export function getLaunchTarget({ alertId, url, lastViewed, networkIndex, deviceTimeMs }) {
  if (alertId) return { type: 'alert', alertId };
  return (
    getLinkTarget(url, networkIndex) ?? getResumeTarget({ lastViewed, networkIndex, deviceTimeMs })
  );
}
