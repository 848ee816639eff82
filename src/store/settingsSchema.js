import * as v from 'valibot';
import { REFRESH_SECONDS, SAVED_MINUTES } from '../config/limits';

function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const DEFAULT_SETTINGS = {
  pushEnabled: false,
  subscribedLineIds: [],
  units: 'metric',
  refreshSeconds: REFRESH_SECONDS.initial,
  pushToken: null,
  stepFreeOnly: false,
  savedMinutesByStationId: {},
};

export const STATION_MINUTES_SCHEMA = createRangeSchema(SAVED_MINUTES);

export const SETTING_SCHEMAS = {
  pushEnabled: v.boolean(),
  subscribedLineIds: v.array(v.string()),
  units: v.picklist(['metric', 'imperial']),
  refreshSeconds: createRangeSchema(REFRESH_SECONDS),
  pushToken: v.nullable(v.string()),
  stepFreeOnly: v.boolean(),
  savedMinutesByStationId: v.record(v.string(), STATION_MINUTES_SCHEMA),
};
