/** The relay answered and declined the call. Any other rejection means that it was unreachable. */
export class PushRelayRefusalError extends Error {
  name = 'PushRelayRefusalError';
}
