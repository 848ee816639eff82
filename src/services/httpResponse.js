import { DAY_MS, SECOND_MS } from '../config/limits';
import { withTimeout } from './withTimeout';

const MAX_RETRY_AFTER_MS = DAY_MS;

function parseSecondsAsMs(text) {
  return /^\d+$/.test(text) ? Number(text) * SECOND_MS : null;
}

/** Returns the server's time at the moment of the response, or null without a valid `Date`. */
export function parseServerTimeMs(headers) {
  const dateMs = Date.parse(headers.get('Date'));
  return Number.isNaN(dateMs) ? null : dateMs + (parseSecondsAsMs(headers.get('Age')) ?? 0);
}

/** Returns the delay that `Retry-After` asks for, in seconds or as a date, or 0. */
export function parseRetryAfterMs(headers, deviceTimeMs) {
  const text = headers.get('Retry-After');
  const delayMs =
    parseSecondsAsMs(text) ?? Date.parse(text) - (parseServerTimeMs(headers) ?? deviceTimeMs);
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

function assertWithinLimit(byteCount, maxBytes) {
  if (byteCount > maxBytes) {
    throw new Error(`body of ${byteCount} bytes or more exceeds the limit of ${maxBytes} bytes`);
  }
}

/** Reads the body as a stream, so that an oversized one is refused before it fills memory. */
export async function readBody(response, { maxBytes, stallTimeoutMs }) {
  assertWithinLimit(Number(response.headers.get('Content-Length')), maxBytes);
  if (!response.body) return new Uint8Array(0);

  const reader = response.body.getReader();
  const chunks = [];
  let byteCount = 0;
  for (;;) {
    const { done, value } = await withTimeout(reader.read(), stallTimeoutMs, 'body');
    if (done) break;
    byteCount += value.length;
    assertWithinLimit(byteCount, maxBytes);
    chunks.push(value);
  }

  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
