import { MAX_FEED_AGE_MS } from '../config/limits';

/** Age also counts from the feed's own timestamp, so that a frozen feed does not look live. */
export function getDataTimeMs({ fetchedAtMs, timestampMs }) {
  return Math.min(fetchedAtMs, timestampMs ?? Infinity);
}

/** Data from far in the future means that the clock was set back, so its age is unknown. */
export function isWithinAge(timeMs, maxAgeMs, nowMs) {
  return timeMs !== null && Math.abs(nowMs - timeMs) <= maxAgeMs;
}

/**
 * Returns 'live' or 'offline' while the data may be shown, else 'loading' or 'unavailable'.
 * `connection` is 'online' or 'offline' once a request has settled since the launch or resume.
 * Until then it is 'pending', or 'retrying' if the feed was offline before the resume.
 */
export function classifyFeed({ dataTimeMs, connection }, nowMs) {
  if (isWithinAge(dataTimeMs, MAX_FEED_AGE_MS, nowMs)) {
    return connection === 'offline' || connection === 'retrying' ? 'offline' : 'live';
  }
  return connection === 'pending' || connection === 'retrying' ? 'loading' : 'unavailable';
}

export function hasUsableData(feedStatus) {
  return feedStatus === 'live' || feedStatus === 'offline';
}
