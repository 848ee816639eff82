import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { listUnique } from '../../domain/collections';
import { normalizeFavorites } from '../../domain/favorites';
import { DEFAULT_SETTINGS, SETTING_SCHEMAS, STATION_MINUTES_SCHEMA } from '../settingsSchema';

const FORMAT_VERSION = 1;

const timestamp = v.pipe(v.string(), v.isoTimestamp());
const stationId = v.pipe(v.string(), v.nonEmpty());
const nullIfInvalid = (schema) => v.fallback(v.nullable(schema), null);

function createFilteredArray(itemSchema) {
  return v.pipe(
    v.array(nullIfInvalid(itemSchema)),
    v.filterItems((item) => item !== null),
  );
}

const favorite = v.object({
  stationId,
  name: v.fallback(v.string(), 'Unknown station'),
  position: nullIfInvalid(v.object({ lat: v.number(), lon: v.number() })),
  addedAt: nullIfInvalid(timestamp),
});

const storedSettingSchemas = {
  ...SETTING_SCHEMAS,
  subscribedLineIds: createFilteredArray(v.string()),
  savedMinutesByStationId: v.pipe(
    v.record(v.string(), nullIfInvalid(STATION_MINUTES_SCHEMA)),
    v.transform((record) =>
      Object.fromEntries(Object.entries(record).filter(([, minutes]) => minutes !== null)),
    ),
  ),
};

const settings = v.object(
  Object.fromEntries(
    Object.entries(storedSettingSchemas).map(([name, schema]) => [
      name,
      v.fallback(schema, DEFAULT_SETTINGS[name]),
    ]),
  ),
);

// Each field has its own fallback, so that one invalid value costs only that value.
const RIDER_SCHEMA = v.object({
  version: v.fallback(v.number(), FORMAT_VERSION),
  favorites: v.fallback(v.pipe(createFilteredArray(favorite), v.transform(normalizeFavorites)), []),
  lastViewed: nullIfInvalid(v.object({ stationId, viewedAt: timestamp })),
  settings: v.fallback(settings, DEFAULT_SETTINGS),
});

export const EMPTY_RIDER_DATA = { favorites: [], lastViewed: null, settings: DEFAULT_SETTINGS };

export function serializeRiderData({ favorites, lastViewed, settings }) {
  return JSON.stringify({ version: FORMAT_VERSION, favorites, lastViewed, settings });
}

/** Returns `{ data, isLaterFormat }`. Throws only if `text` is not a JSON object. */
export function parseRiderData(text) {
  const { version, ...data } = v.parse(RIDER_SCHEMA, JSON.parse(text));
  return { data, isLaterFormat: version > FORMAT_VERSION };
}

/** Adds to `stored` what the rider changed, starting from the defaults, while it was being read. */
export function mergeRiderData(stored, current) {
  const changedSettings = Object.entries(current.settings).filter(
    ([name, value]) => !isDeepEqual(value, DEFAULT_SETTINGS[name]),
  );
  return {
    favorites: normalizeFavorites([...stored.favorites, ...current.favorites]),
    lastViewed: current.lastViewed ?? stored.lastViewed,
    settings: {
      ...stored.settings,
      ...Object.fromEntries(changedSettings),
      subscribedLineIds: listUnique([
        ...stored.settings.subscribedLineIds,
        ...current.settings.subscribedLineIds,
      ]),
      savedMinutesByStationId: {
        ...stored.settings.savedMinutesByStationId,
        ...current.settings.savedMinutesByStationId,
      },
    },
  };
}
