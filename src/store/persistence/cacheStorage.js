// Android cannot read a row near 2 MB, and a full 6 MB database would also refuse the rider's data.
const MAX_VALUE_LENGTH = 1500000;

/**
 * A redux-persist storage engine for one value that the next response can replace, kept in the
 * state's `cache` field. Failures are logged and otherwise harmless.
 */
export function createCacheStorage({ storage, logger, parse, serialize }) {
  // redux-persist writes back what it has just read, which would encode each payload at launch.
  let storedCache = null;

  return {
    async getItem(key) {
      try {
        const text = await storage.getItem(key);
        storedCache = text === null ? null : parse(text);
      } catch (error) {
        logger.warn(`Ignored ${key}: ${error.message}`);
      }
      return { cache: storedCache };
    },

    async setItem(key, { cache }) {
      if (cache === storedCache) return;
      storedCache = cache;
      try {
        const text = cache && serialize(cache);
        if (text && text.length <= MAX_VALUE_LENGTH) await storage.setItem(key, text);
        else await storage.removeItem(key);
      } catch (error) {
        logger.warn(`Could not save ${key}: ${error.message}`);
      }
    },
  };
}
