import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { favoritesReducer } from './favorites';
import { createFeedReducer, feedTimingReducer, isConnectedReducer } from './feedReducers';
import { lastViewedReducer } from './lastViewed';
import { lifecycleReducer } from './lifecycle';
import { locationReducer } from './location';
import { persistFeed, persistFeedTiming, persistRiderData } from './persistence/persistReducers';
import { createRiderStorage } from './persistence/riderStorage';
import { pushReducer } from './push';
import { createScheduleState, scheduleReducer } from './schedule';
import { settingsReducer } from './settings';
import { setStorageFailure, storageStatusReducer } from './storageStatus';

function createRootReducer(services, riderStorage) {
  const riderReducer = combineReducers({
    favorites: favoritesReducer,
    lastViewed: lastViewedReducer,
    settings: settingsReducer,
  });
  const createPersistedFeed = (kind) => persistFeed(kind, createFeedReducer(kind), services);

  return combineReducers({
    rider: persistRiderData(riderReducer, riderStorage),
    feeds: combineReducers({
      trips: createPersistedFeed('trips'),
      alerts: createPersistedFeed('alerts'),
      outages: createPersistedFeed('outages'),
      timing: persistFeedTiming(feedTimingReducer, services),
      isConnected: isConnectedReducer,
    }),
    schedule: scheduleReducer,
    storageStatus: storageStatusReducer,
    lifecycle: lifecycleReducer,
    location: locationReducer,
    push: pushReducer,
  });
}

/** Creates the store and starts to read its stored state. Thunks receive `services`. */
export function createAppStore(services) {
  const riderStorage = createRiderStorage({
    storage: services.storage,
    logger: services.logger,
    onFailureChange: (hasFailure) => store.dispatch(setStorageFailure(hasFailure)),
  });

  const store = configureStore({
    reducer: createRootReducer(services, riderStorage),
    preloadedState: {
      schedule: createScheduleState(services.scheduleRepository.getNetworkIndex()),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The state holds payload bytes and the network's Maps, which both checks would walk on
        // every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const { retryFailedOperation } = riderStorage;
  return { store, persistor: { ...persistStore(store), retryFailedOperation } };
}
