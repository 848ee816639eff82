/** Writes to the device's system log. Nothing leaves the phone. */
export function createLogger() {
  return {
    warn: (...values) => console.warn('[Railcue]', ...values),
    error: (...values) => console.error('[Railcue]', ...values),
  };
}
