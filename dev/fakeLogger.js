/** Collects `{ level, message, details }` in `entries` and prints nothing. */
export function createFakeLogger() {
  const entries = [];
  return {
    entries,
    warn(message, ...details) {
      entries.push({ level: 'warn', message, details });
    },
    error(message, ...details) {
      entries.push({ level: 'error', message, details });
    },
  };
}
