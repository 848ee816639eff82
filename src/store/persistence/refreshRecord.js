import * as v from 'valibot';

const STORAGE_KEY = 'railcue:scheduleRefresh';
const FORMAT_VERSION = 1;

const EMPTY_RECORD = { attemptCount: 0, attemptedAtMs: null, lastCheck: null };

const headerValue = v.nullable(v.string());
const RECORD_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    attemptCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
    attemptedAtMs: v.nullable(v.number()),
    lastCheck: v.nullable(
      v.object({
        checkedAtMs: v.number(),
        feedDate: v.string(),
        validators: v.nullable(v.object({ etag: headerValue, lastModified: headerValue })),
      }),
    ),
  }),
);

// The record bypasses redux-persist, because an attempt may start only once its write has succeeded.

export async function readRefreshRecord(storage) {
  const result = v.safeParse(RECORD_SCHEMA, await storage.getItem(STORAGE_KEY));
  return result.success ? result.output : EMPTY_RECORD;
}

export function writeRefreshRecord(storage, changes) {
  const record = { version: FORMAT_VERSION, ...EMPTY_RECORD, ...changes };
  return storage.setItem(STORAGE_KEY, JSON.stringify(record));
}
