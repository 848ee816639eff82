import { EMPTY_RIDER_DATA, parseRiderData, serializeRiderData } from './riderFormat';

/**
 * A redux-persist storage engine for data that cannot be fetched again. redux-persist takes a
 * failed read for an empty one and then writes the defaults, so here a read stays pending until
 * `retryFailedOperation` makes it succeed.
 */
export function createRiderStorage({ storage, logger, onFailureChange }) {
  let isReadOnly = false;
  let latestText = null;
  let pendingRetry = null;

  function reportFailure(message, retry) {
    logger.error(message);
    pendingRetry = retry;
    onFailureChange(true);
  }

  async function readData(key) {
    const text = await storage.getItem(key);
    if (text === null) return { data: EMPTY_RIDER_DATA, isLaterFormat: false };
    try {
      return parseRiderData(text);
    } catch (error) {
      // No retry can parse it. Keeping a copy lets the rider save again without destroying it.
      await storage.setItem(`${key}.corrupt`, text);
      logger.error(`${key} is corrupt and was copied to ${key}.corrupt: ${error.name}`);
      return { data: EMPTY_RIDER_DATA, isLaterFormat: false };
    }
  }

  async function readUntilSuccess(key) {
    for (;;) {
      try {
        return await readData(key);
      } catch (error) {
        await new Promise((retry) =>
          reportFailure(`Could not read ${key}: ${error.message}`, retry),
        );
      }
    }
  }

  async function writeText(key, text) {
    latestText = text;
    pendingRetry = null;
    try {
      await storage.setItem(key, text);
      if (text === latestText) onFailureChange(false);
    } catch (error) {
      if (text !== latestText) return;
      reportFailure(`Could not save ${key}: ${error.message}`, () => writeText(key, text));
    }
  }

  return {
    async getItem(key) {
      const { data, isLaterFormat } = await readUntilSuccess(key);
      isReadOnly = isLaterFormat;
      latestText = serializeRiderData(data);
      if (isLaterFormat) logger.error(`${key} has a later format version and is read-only`);
      onFailureChange(isLaterFormat);
      return data;
    },

    async setItem(key, data) {
      const text = serializeRiderData(data);
      if (!isReadOnly && text !== latestText) await writeText(key, text);
    },

    retryFailedOperation() {
      const retry = pendingRetry;
      pendingRetry = null;
      retry?.();
    },
  };
}
