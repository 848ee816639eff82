import { serializeFeedCache } from '../src/store/persistence/feedCacheFormat';

/**
 * Returns the items of a fake storage. `rider` holds fields of the rider's data, and `cache` is
 * `{ source, fetchedAtMs }`, the feed source whose trips were cached and when.
 */
export function buildStoredItems({ rider, cache }) {
  const items = {};
  if (rider) items['railcue:rider'] = JSON.stringify({ version: 1, ...rider });
  if (cache) {
    const { source, fetchedAtMs } = cache;
    items['railcue:trips'] = serializeFeedCache({
      bytes: source.getTripsBytes(fetchedAtMs),
      fetchedAtMs,
    });
  }
  return items;
}
