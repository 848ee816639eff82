import { decodeAlerts } from '../gtfs/decodeAlerts';
import { decodeOutages } from '../gtfs/decodeOutages';
import { decodeTripUpdates } from '../gtfs/decodeTripUpdates';

const DECODERS_BY_KIND = { trips: decodeTripUpdates, alerts: decodeAlerts, outages: decodeOutages };

// Outside the Redux state, where Immer would freeze thousands of records on every poll.
const decodedByBytes = new WeakMap();

/** Decodes each `bytes` object once, for validation and selectors alike. Throws if invalid. */
export function decodePayload(kind, bytes) {
  try {
    if (!decodedByBytes.has(bytes)) decodedByBytes.set(bytes, DECODERS_BY_KIND[kind](bytes));
  } catch (cause) {
    throw new Error(`Could not decode the ${kind} feed: ${cause.message}`, { cause });
  }
  return decodedByBytes.get(bytes);
}

export function areBytesEqual(left, right) {
  const { length } = left;
  if (length !== right.length) return false;
  for (let index = 0; index < length; index += 1) {
    if (left[index] !== right[index]) return false;
  }
  return true;
}
