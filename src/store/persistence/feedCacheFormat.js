import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { decodePayload } from '../feedPayload';

const FORMAT_VERSION = 1;
// One character per byte. Base64 is half the size, but Hermes needs a whole frame to encode it.
const IS_LATIN1 = true;

const version = v.literal(FORMAT_VERSION);
const milliseconds = v.pipe(v.number(), v.finite());

const FEED_CACHE_SCHEMA = v.object({ version, fetchedAtMs: milliseconds, payload: v.string() });
const FEED_TIMING_SCHEMA = v.object({
  version,
  clockOffsetMs: milliseconds,
  outagesConfirmedAtMs: v.nullable(milliseconds),
});

export function serializeFeedCache({ bytes, fetchedAtMs }) {
  const payload = strFromU8(bytes, IS_LATIN1);
  return JSON.stringify({ version: FORMAT_VERSION, fetchedAtMs, payload });
}

/** Returns `{ bytes, fetchedAtMs }`. Throws unless the payload decodes as a feed of `kind`. */
export function parseFeedCache(kind, text) {
  const { fetchedAtMs, payload } = v.parse(FEED_CACHE_SCHEMA, JSON.parse(text));
  const bytes = strToU8(payload, IS_LATIN1);
  decodePayload(kind, bytes);
  return { bytes, fetchedAtMs };
}

export function serializeFeedTiming(timing) {
  return JSON.stringify({ version: FORMAT_VERSION, ...timing });
}

export function parseFeedTiming(text) {
  const { clockOffsetMs, outagesConfirmedAtMs } = v.parse(FEED_TIMING_SCHEMA, JSON.parse(text));
  return { clockOffsetMs, outagesConfirmedAtMs };
}
