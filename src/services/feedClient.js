import { AGENCY_BASE_URL, FEED_PATHS } from '../config/agency';
import {
  FEED_TIMEOUT_MS,
  MAX_REALTIME_BYTES,
  MAX_SCHEDULE_ZIPPED_BYTES,
  SECOND_MS,
} from '../config/limits';
import { isWithinWindow } from '../domain/timeWindow';
import { parseRetryAfterMs, parseServerTimeMs, readBody } from './httpResponse';
import { withTimeout } from './withTimeout';

const SCHEDULE_STALL_TIMEOUT_MS = 30 * SECOND_MS;
const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;
const MISSING_SETTINGS = 'neither EXPO_PUBLIC_WMATA_API_KEY nor EXPO_PUBLIC_FEED_BASE_URL is set';

/** A proxy holds its own key, so `apiKey` goes only to the agency. */
function resolveEndpoint(baseUrl, apiKey) {
  if (baseUrl) return { url: baseUrl.replace(/\/+$/, ''), headers: {} };
  if (apiKey) return { url: AGENCY_BASE_URL, headers: { api_key: apiKey } };
  return null;
}

export function createFeedClient({ fetch, baseUrl, apiKey, clock, logger }) {
  const trimmedKey = apiKey?.trim();
  const endpoint = resolveEndpoint(baseUrl?.trim(), trimmedKey);
  const retryWindowsByKind = new Map();
  if (!endpoint) logger.warn(`Live feeds are off: ${MISSING_SETTINGS}. See .env.example.`);

  function assertRequestAllowed(kind) {
    if (!endpoint) throw new Error(MISSING_SETTINGS);
    const retryWindow = retryWindowsByKind.get(kind);
    if (retryWindow && isWithinWindow(retryWindow, clock.getTimeMs())) {
      throw new Error(`not sent during the Retry-After delay of HTTP ${retryWindow.status}`);
    }
  }

  function assertSuccess(kind, { status, headers }) {
    if (status === HTTP_OK) return;
    const startMs = clock.getTimeMs();
    const durationMs = parseRetryAfterMs(headers, startMs);
    retryWindowsByKind.set(kind, { status, startMs, durationMs });
    throw new Error(`HTTP ${status}`);
  }

  /** Passes the pending response to `readResponse`, and drops the connection if that fails. */
  async function sendRequest(kind, headers, readResponse) {
    const controller = new AbortController();
    try {
      assertRequestAllowed(kind);
      return await readResponse(
        fetch(endpoint.url + FEED_PATHS[kind], {
          // Expo's fetch ignores the `cache` option, and the device's cache must not answer.
          headers: { 'Cache-Control': 'no-cache', ...endpoint.headers, ...headers },
          credentials: 'omit',
          signal: controller.signal,
        }),
      );
    } catch (cause) {
      controller.abort();
      // HTTP stacks quote a header value that they reject, so `cause` itself is not passed on.
      const reason = trimmedKey ? cause.message.replaceAll(trimmedKey, '[key]') : cause.message;
      const error = new Error(`Request for the ${kind} feed failed: ${reason}`);
      error.name = cause.name;
      throw error;
    }
  }

  async function readFeed(kind, pendingResponse) {
    const sentAtMs = clock.getTimeMs();
    const response = await pendingResponse;
    const respondedAtMs = clock.getTimeMs();
    assertSuccess(kind, response);
    const bytes = await readBody(response, {
      maxBytes: MAX_REALTIME_BYTES,
      stallTimeoutMs: FEED_TIMEOUT_MS,
    });

    const nowMs = clock.getTimeMs();
    const headerTimeMs = parseServerTimeMs(response.headers);
    // A response that waited while the app was suspended has a `Date` of unknown age.
    const isWithinTimeout = isWithinWindow(
      { startMs: sentAtMs, durationMs: FEED_TIMEOUT_MS },
      nowMs,
    );
    const hasServerTime = headerTimeMs !== null && isWithinTimeout;
    return { bytes, serverTimeMs: hasServerTime ? headerTimeMs + nowMs - respondedAtMs : null };
  }

  async function readSchedule(pendingResponse) {
    const response = await withTimeout(pendingResponse, SCHEDULE_STALL_TIMEOUT_MS, 'response');
    if (response.status === HTTP_NOT_MODIFIED) return null;
    assertSuccess('schedule', response);
    const bytes = await readBody(response, {
      maxBytes: MAX_SCHEDULE_ZIPPED_BYTES,
      stallTimeoutMs: SCHEDULE_STALL_TIMEOUT_MS,
    });
    const { headers } = response;
    return {
      bytes,
      validators: { etag: headers.get('ETag'), lastModified: headers.get('Last-Modified') },
    };
  }

  return {
    /** Resolves to `{ bytes, serverTimeMs }` for 'trips', 'alerts' or 'outages'. */
    requestFeed(kind) {
      return sendRequest(kind, {}, (pendingResponse) =>
        withTimeout(readFeed(kind, pendingResponse), FEED_TIMEOUT_MS, 'response'),
      );
    },

    /** Resolves to `{ bytes, validators }`, or to null if `validators` still match. */
    requestSchedule(validators) {
      const headers = {};
      if (validators?.etag) headers['If-None-Match'] = validators.etag;
      if (validators?.lastModified) headers['If-Modified-Since'] = validators.lastModified;
      return sendRequest('schedule', headers, readSchedule);
    },
  };
}
