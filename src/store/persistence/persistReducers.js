import { persistReducer } from 'redux-persist';
import { createCacheStorage } from './cacheStorage';
import {
  parseFeedCache,
  parseFeedTiming,
  serializeFeedCache,
  serializeFeedTiming,
} from './feedCacheFormat';
import { mergeRiderData } from './riderFormat';

const BASE_CONFIG = {
  keyPrefix: 'railcue:',
  // With a timeout, redux-persist gives up on a slow read and writes the defaults over the data.
  timeout: 0,
  // The engines serialize. The default would encode every payload as JSON twice.
  serialize: false,
  deserialize: false,
};

export function persistRiderData(reducer, riderStorage) {
  const stateReconciler = (stored, previous, current) => mergeRiderData(stored, current);
  return persistReducer(
    { ...BASE_CONFIG, key: 'rider', storage: riderStorage, stateReconciler },
    reducer,
  );
}

function persistCache(key, reducer, storageOptions) {
  return persistReducer(
    {
      ...BASE_CONFIG,
      key,
      storage: createCacheStorage(storageOptions),
      whitelist: ['cache'],
      // A response that arrived during a slow read is the newer one.
      stateReconciler: (stored, previous, current) => ({
        ...current,
        cache: current.cache ?? stored.cache,
      }),
    },
    reducer,
  );
}

/** Each feed has its own key, so that a change in one does not rewrite the others' payloads. */
export function persistFeed(kind, reducer, { storage, logger }) {
  const parse = (text) => parseFeedCache(kind, text);
  return persistCache(kind, reducer, { storage, logger, parse, serialize: serializeFeedCache });
}

export function persistFeedTiming(reducer, { storage, logger }) {
  const format = { parse: parseFeedTiming, serialize: serializeFeedTiming };
  return persistCache('feedTiming', reducer, { storage, logger, ...format });
}
