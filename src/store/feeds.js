import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { resolveAlerts } from '../domain/alerts';
import { getDataTimeMs } from '../domain/freshness';
import { indexTripFeed } from '../domain/tripIndex';
import { decodePayload } from './feedPayload';
import { INITIAL_TIMING } from './feedReducers';
import { selectNetworkIndex } from './schedule';

export const selectFeed = (state, kind) => state.feeds[kind];
export const selectIsConnected = (state) => state.feeds.isConnected;

const selectTiming = (state) => state.feeds.timing.cache ?? INITIAL_TIMING;

/** The corrected time is the device's time plus this offset. */
export const selectClockOffsetMs = (state) => selectTiming(state).clockOffsetMs;

/** Returns the corrected time of the feed's latest response, or null without a payload. */
export function selectFetchedAtMs(state, kind) {
  const { cache, confirmedAtMs } = selectFeed(state, kind);
  if (!cache) return null;
  const storedAtMs = kind === 'outages' ? selectTiming(state).outagesConfirmedAtMs : null;
  return confirmedAtMs ?? storedAtMs ?? cache.fetchedAtMs;
}

function selectDecoded(state, kind) {
  const { cache } = selectFeed(state, kind);
  return cache && decodePayload(kind, cache.bytes);
}

function selectDataTimeMs(state, kind) {
  const decoded = selectDecoded(state, kind);
  const fetchedAtMs = selectFetchedAtMs(state, kind);
  return decoded && getDataTimeMs({ fetchedAtMs, timestampMs: decoded.timestampMs });
}

// One entry each: the default cache would keep a result for every timestamp that it has seen.
const createLatestSelector = (inputSelectors, combine) =>
  createSelector(inputSelectors, combine, { memoize: lruMemoize });

const selectTripIndex = createLatestSelector(
  [(state) => selectDecoded(state, 'trips'), selectNetworkIndex],
  (decoded, networkIndex) => decoded && indexTripFeed(decoded, networkIndex),
);

const selectAlerts = createLatestSelector(
  [(state) => selectDecoded(state, 'alerts'), selectNetworkIndex],
  (decoded, networkIndex) => decoded && resolveAlerts(decoded, networkIndex),
);

export const selectTripFeed = createLatestSelector(
  [
    selectTripIndex,
    (state) => selectDataTimeMs(state, 'trips'),
    (state) => selectFeed(state, 'trips').connection,
  ],
  (tripIndex, dataTimeMs, connection) => ({ tripIndex, dataTimeMs, connection }),
);

export const selectAlertFeed = createLatestSelector(
  [
    selectAlerts,
    (state) => selectDataTimeMs(state, 'alerts'),
    (state) => selectFeed(state, 'alerts').connection,
  ],
  (alerts, dataTimeMs, connection) => ({ alerts, dataTimeMs, connection }),
);

export const selectOutageFeed = createLatestSelector(
  [
    (state) => selectDecoded(state, 'outages'),
    (state) => selectFetchedAtMs(state, 'outages'),
    (state) => (selectIsConnected(state) ? selectFeed(state, 'outages').connection : 'offline'),
  ],
  (outages, fetchedAtMs, connection) => ({ outages, fetchedAtMs, connection }),
);
