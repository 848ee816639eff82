import { OUTAGE_REQUEST_INTERVAL_MS } from '../config/limits';
import { computeClockOffsetMs, hasClockMovedBack } from '../domain/clockOffset';
import { isWithinWindow } from '../domain/timeWindow';
import { areBytesEqual, decodePayload } from './feedPayload';
import { clearFeedCaches, failRequest, receiveResponse, startRequest } from './feedReducers';
import {
  selectAlertFeed,
  selectClockOffsetMs,
  selectFeed,
  selectFetchedAtMs,
  selectIsConnected,
} from './feeds';
import { selectIsForeground } from './lifecycle';

// A CDN may hold the outage feed for minutes, and some then send a current `Date` with an `Age`.
const CLOCK_FEED_KINDS = ['trips', 'alerts'];

/** Throws if the payload does not decode, so a portal's page changes neither cache nor clock. */
function acceptResponse(kind, requestId, { bytes: receivedBytes, serverTimeMs }) {
  return (dispatch, getState, { clock }) => {
    const deviceTimeMs = clock.getTimeMs();
    const { cache } = selectFeed(getState(), kind);
    const bytes = cache && areBytesEqual(cache.bytes, receivedBytes) ? cache.bytes : receivedBytes;
    decodePayload(kind, bytes);

    const previousOffsetMs = selectClockOffsetMs(getState());
    const clockOffsetMs = CLOCK_FEED_KINDS.includes(kind)
      ? computeClockOffsetMs({ serverTimeMs, deviceTimeMs, previousOffsetMs })
      : previousOffsetMs;
    const fetchedAtMs = deviceTimeMs + clockOffsetMs;
    dispatch(receiveResponse({ kind, requestId, bytes, fetchedAtMs, clockOffsetMs }));
  };
}

/** Resolves to whether a response was accepted. Never rejects. */
function refreshFeed(kind) {
  return async (dispatch, getState, { feedClient, clock, logger }) => {
    const getFeed = () => selectFeed(getState(), kind);
    const requestId = getFeed().latestRequestId + 1;
    const isSuperseded = () => requestId <= getFeed().supersededRequestId;

    dispatch(startRequest({ kind, requestId, deviceTimeMs: clock.getTimeMs() }));
    try {
      const response = await feedClient.requestFeed(kind);
      if (isSuperseded()) return false;
      dispatch(acceptResponse(kind, requestId, response));
      return true;
    } catch (error) {
      if (isSuperseded()) return false;
      if (error.message !== getFeed().errorMessage) logger.warn(error.message);
      dispatch(failRequest({ kind, requestId, errorMessage: error.message }));
      return false;
    }
  };
}

function refreshAlerts() {
  return async (dispatch, getState, { pushRelay }) => {
    if (!(await dispatch(refreshFeed('alerts')))) return;
    const { alerts } = selectAlertFeed(getState());
    // Not awaited: a slow relay must not hold up pull to refresh.
    pushRelay.handleAlerts(alerts, selectFetchedAtMs(getState(), 'alerts'));
  };
}

/**
 * A payload from the future proves that the device's clock was set back. Its age and the stored
 * offset are then unknown, and old predictions would pass for live ones.
 */
function clearCachesIfClockMovedBack() {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getTimeMs() + selectClockOffsetMs(getState());
    const isFromFuture = (kind) =>
      hasClockMovedBack(selectFetchedAtMs(getState(), kind) ?? 0, nowMs);
    if (CLOCK_FEED_KINDS.some(isFromFuture)) dispatch(clearFeedCaches());
  };
}

/** Runs one cycle: the trips and the alerts request. Resolves when both have settled. */
export function refreshFeeds() {
  return async (dispatch) => {
    dispatch(clearCachesIfClockMovedBack());
    await Promise.all([dispatch(refreshFeed('trips')), dispatch(refreshAlerts())]);
  };
}

export function refreshOutagesIfDue() {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    // A request that cannot succeed would use up the interval.
    if (!selectIsConnected(state) || !selectIsForeground(state)) return;

    const deviceTimeMs = clock.getTimeMs();
    const isRecent = (startMs, nowMs) =>
      isWithinWindow({ startMs, durationMs: OUTAGE_REQUEST_INTERVAL_MS }, nowMs);
    if (isRecent(selectFeed(state, 'outages').requestedAtMs, deviceTimeMs)) return;
    if (isRecent(selectFetchedAtMs(state, 'outages'), deviceTimeMs + selectClockOffsetMs(state))) {
      return;
    }
    await dispatch(refreshFeed('outages'));
  };
}
