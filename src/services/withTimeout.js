/** Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`. */
export function withTimeout(promise, timeoutMs, description = 'The operation') {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(() => {
      const error = new Error(`${description} timed out after ${timeoutMs} ms`);
      error.name = 'TimeoutError';
      reject(error);
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
