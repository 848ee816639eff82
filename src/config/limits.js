export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MEGABYTE = 1024 * 1024;

export const FEED_TIMEOUT_MS = 8 * SECOND_MS;
export const LOCATION_TIMEOUT_MS = 8 * SECOND_MS;
export const PUSH_RELAY_TIMEOUT_MS = 10 * SECOND_MS;

export const MAX_FEED_AGE_MS = 5 * MINUTE_MS;
export const MAX_LAST_VIEWED_AGE_MS = 10 * MINUTE_MS;
export const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
export const MAX_SCHEDULE_AGE_MS = 7 * DAY_MS;
export const OUTAGE_REQUEST_INTERVAL_MS = 10 * MINUTE_MS;

export const REFRESH_SECONDS = { min: 15, max: 60, step: 5, initial: 20 };
export const SAVED_MINUTES = { min: 1, max: 60 };

export const MAX_FAVORITE_COUNT = 20;
export const MAX_PREDICTIONS_PER_DIRECTION = 4;
export const MAX_PREDICTION_HORIZON_MS = 90 * MINUTE_MS;
export const NEARBY_RADIUS_METERS = 2000;
export const MAX_PRECISE_ACCURACY_METERS = 200;

export const MAX_REALTIME_BYTES = 5 * MEGABYTE;
export const MAX_SCHEDULE_ZIPPED_BYTES = 50 * MEGABYTE;
export const MAX_SCHEDULE_UNZIPPED_BYTES = 400 * MEGABYTE;
