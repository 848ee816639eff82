import { FEED_PATHS } from '../src/config/agency';

const FEED_KINDS = Object.keys(FEED_PATHS);
const MODES = ['ok', 'slow', 'down', 'refuse'];
const NO_BYTES = new Uint8Array(0);

function createBodyStream(bytes) {
  return new ReadableStream({
    start(controller) {
      if (bytes.length > 0) controller.enqueue(bytes);
      controller.close();
    },
  });
}

// React Native's Response class has no streaming body, unlike the responses of Expo's fetch.
function createResponse({ status, bytes = NO_BYTES, nowMs }) {
  return {
    status,
    ok: status === 200,
    headers: new Headers({
      Date: new Date(nowMs).toUTCString(),
      'Content-Length': String(bytes.length),
    }),
    body: createBodyStream(bytes),
  };
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    const rejectRequest = () => reject(new Error('The request was aborted.'));
    if (signal?.aborted) rejectRequest();
    else signal?.addEventListener('abort', rejectRequest);
  });
}

function readSource(source, kind, nowMs) {
  if (kind === 'trips') return source.getTripsBytes(nowMs);
  if (kind === 'alerts') return source.getAlertsBytes(nowMs);
  if (kind === 'outages') return source.getOutagesBytes(nowMs);
  return kind === 'schedule' ? source.getScheduleBytes() : null;
}

/**
 * Stands in for the agency at the `fetch` level. In mode 'slow' a request stays pending until it
 * is aborted, in 'down' it fails like a lost connection, and in 'refuse' it gets a 401.
 */
export function createFakeTransitFeed({ clock, source: initialSource }) {
  const modesByKind = {};
  const requests = [];
  let source = initialSource;

  async function fetch(url, { headers = {}, signal } = {}) {
    const kind = FEED_KINDS.find((feedKind) => url.endsWith(FEED_PATHS[feedKind]));
    requests.push({ kind, url, headers });

    const mode = modesByKind[kind];
    if (mode === 'slow' || signal?.aborted) return rejectOnAbort(signal);
    if (mode === 'down') throw new TypeError('Network request failed');

    const nowMs = clock.getTimeMs();
    if (mode === 'refuse') return createResponse({ status: 401, nowMs });
    if (kind === 'schedule' && !source.getScheduleBytes) {
      return createResponse({ status: 304, nowMs });
    }
    const bytes = readSource(source, kind, nowMs);
    return createResponse(bytes ? { status: 200, bytes, nowMs } : { status: 404, nowMs });
  }

  /** Without `feedKind`, the mode applies to every feed. */
  function setMode(mode, feedKind) {
    if (!MODES.includes(mode)) {
      throw new Error(`mode is "${mode}"; expected one of ${MODES.join(', ')}.`);
    }
    for (const kind of feedKind ? [feedKind] : FEED_KINDS) modesByKind[kind] = mode;
  }

  function setSource(nextSource) {
    source = nextSource;
  }

  return { fetch, setMode, setSource, requests };
}
