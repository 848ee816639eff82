import { createAction, createReducer } from '@reduxjs/toolkit';

export const startRequest = createAction('feeds/startRequest');
export const receiveResponse = createAction('feeds/receiveResponse');
export const failRequest = createAction('feeds/failRequest');
export const setConnected = createAction('feeds/setConnected');
export const resumePolling = createAction('feeds/resumePolling');
export const clearFeedCaches = createAction('feeds/clearFeedCaches');

const INITIAL_FEED = {
  // { bytes, fetchedAtMs } of the first response with these bytes. The only persisted field.
  cache: null,
  // The time of the latest response, whether or not its bytes were new.
  confirmedAtMs: null,
  requestedAtMs: null,
  connection: 'pending',
  errorMessage: null,
  latestRequestId: 0,
  // The outcome of a request up to this id is out of date.
  supersededRequestId: 0,
};

function supersedeRequests(feed, connection) {
  feed.supersededRequestId = feed.latestRequestId;
  feed.connection = connection;
}

// Data that was offline stays offline until a request succeeds.
function getConnectionOnResume({ connection }, isConnected) {
  if (!isConnected) return 'offline';
  return connection === 'offline' || connection === 'retrying' ? 'retrying' : 'pending';
}

export function createFeedReducer(kind) {
  const matchKind = (actionCreator) => (action) =>
    actionCreator.match(action) && action.payload.kind === kind;
  // The outage feed is not requested again on resume or reconnection, so its last outcome stands.
  const isPolled = kind !== 'outages';

  return createReducer(INITIAL_FEED, (builder) => {
    builder
      .addCase(setConnected, (feed, { payload: isConnected }) => {
        if (isPolled && !isConnected) supersedeRequests(feed, 'offline');
      })
      .addCase(resumePolling, (feed, { payload: { isConnected } }) => {
        if (isPolled) supersedeRequests(feed, getConnectionOnResume(feed, isConnected));
      })
      .addCase(clearFeedCaches, (feed) => {
        feed.cache = null;
        feed.confirmedAtMs = null;
        if (feed.connection === 'online') feed.connection = 'pending';
      })
      .addMatcher(matchKind(startRequest), (feed, { payload }) => {
        feed.latestRequestId = payload.requestId;
        feed.requestedAtMs = payload.deviceTimeMs;
        if (!isPolled) feed.connection = 'pending';
      })
      .addMatcher(matchKind(receiveResponse), (feed, { payload }) => {
        const { requestId, bytes, fetchedAtMs } = payload;
        if (bytes !== feed.cache?.bytes) feed.cache = { bytes, fetchedAtMs };
        feed.confirmedAtMs = fetchedAtMs;
        feed.supersededRequestId = requestId;
        feed.connection = 'online';
        feed.errorMessage = null;
      })
      .addMatcher(matchKind(failRequest), (feed, { payload }) => {
        feed.supersededRequestId = payload.requestId;
        feed.connection = 'offline';
        feed.errorMessage = payload.errorMessage;
      });
  });
}

export const INITIAL_TIMING = { clockOffsetMs: 0, outagesConfirmedAtMs: null };

export const feedTimingReducer = createReducer({ cache: null }, (builder) => {
  builder
    .addCase(receiveResponse, (state, { payload }) => {
      state.cache ??= { ...INITIAL_TIMING };
      state.cache.clockOffsetMs = payload.clockOffsetMs;
      if (payload.kind === 'outages') state.cache.outagesConfirmedAtMs = payload.fetchedAtMs;
    })
    .addCase(clearFeedCaches, (state) => {
      state.cache = null;
    });
});

export const isConnectedReducer = createReducer(true, (builder) => {
  builder
    .addCase(setConnected, (isConnected, { payload }) => payload)
    // The OS can miss a change while the app is suspended, and a response is proof.
    .addCase(receiveResponse, () => true);
});
