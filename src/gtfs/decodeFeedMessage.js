import { PbfReader } from 'pbf';

import { SECOND_MS } from '../config/limits';
import { assertPayloadSize } from './assertPayloadSize';
import { Incrementality, readFeedMessage } from './realtimeReader.generated';

// In the year 5138. A larger value is in another unit or corrupt, and can overflow a Date.
const MAX_POSIX_SECONDS = 1e11;

/** Returns null for an absent time, which the feed also writes as 0. */
export function convertPosixTimeToMs(seconds) {
  return seconds > 0 && seconds < MAX_POSIX_SECONDS ? seconds * SECOND_MS : null;
}

function readCompleteMessage(bytes) {
  const reader = new PbfReader(bytes);
  const message = readFeedMessage(reader);
  // pbf does not throw when the last field runs past the end of the buffer.
  if (reader.pos !== bytes.length) {
    throw new Error(`the message ends at byte ${reader.pos} of ${bytes.length}`);
  }
  if (!message.header?.gtfs_realtime_version) throw new Error('the header is missing');
  return message;
}

/** Decodes a GTFS-Realtime payload. `timestampMs` is null when the header has no timestamp. */
export function decodeFeedMessage(bytes) {
  assertPayloadSize(bytes);
  let message;
  try {
    message = readCompleteMessage(bytes);
  } catch (error) {
    throw new Error(`The payload is truncated or is not GTFS-Realtime (${error.message}).`, {
      cause: error,
    });
  }
  if (message.header.incrementality !== Incrementality.FULL_DATASET) {
    throw new Error('The feed is DIFFERENTIAL; only FULL_DATASET is supported.');
  }
  return {
    timestampMs: convertPosixTimeToMs(message.header.timestamp),
    entities: message.entity.filter((entity) => !entity.is_deleted),
  };
}
