import { MAX_REALTIME_BYTES } from '../config/limits';

export function assertPayloadSize(bytes) {
  if (bytes.length === 0) throw new Error('The payload is empty.');
  if (bytes.length > MAX_REALTIME_BYTES) {
    throw new Error(
      `The payload has ${bytes.length} bytes, over the limit of ${MAX_REALTIME_BYTES} bytes.`,
    );
  }
}
