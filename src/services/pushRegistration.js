import * as v from 'valibot';

const STORAGE_KEY = 'railcue:pushRelay';
const FORMAT_VERSION = 1;

const timesSchema = v.record(v.string(), v.number());
const storedSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    token: v.string(),
    subscription: v.object({
      lineIds: v.array(v.string()),
      baselineTimesMs: timesSchema,
      expiryTimesMs: timesSchema,
    }),
  }),
);

/** Stores the device's one `{ token, subscription }`. Each method rejects if the storage does. */
export function createRegistrationStore({ storage, logger }) {
  return {
    /** Resolves to null if there is none. The next start replaces an invalid one. */
    async read() {
      const json = await storage.getItem(STORAGE_KEY);
      if (json === null) return null;
      const result = v.safeParse(storedSchema, json);
      if (result.success) return result.output;
      logger.warn(`Ignoring the invalid value of ${STORAGE_KEY}: ${result.issues[0].message}`);
      return null;
    },
    write: ({ token, subscription }) =>
      storage.setItem(
        STORAGE_KEY,
        JSON.stringify({ version: FORMAT_VERSION, token, subscription }),
      ),
    remove: () => storage.removeItem(STORAGE_KEY),
  };
}
