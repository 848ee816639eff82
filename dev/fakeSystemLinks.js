import { createEmitter } from './createEmitter';

/** Collects `{ type: 'settings' }` and `{ type: 'url', url }` in `calls`. */
export function createFakeSystemLinks({ initialUrl = null } = {}) {
  const urls = createEmitter();
  const calls = [];

  return {
    async openSettings() {
      calls.push({ type: 'settings' });
    },
    async openUrl(url) {
      calls.push({ type: 'url', url });
    },
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: urls.subscribe,

    calls,
    emitUrl: urls.emit,
  };
}
