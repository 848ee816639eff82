import { createEmitter } from './createEmitter';

export function createFakeConnectivity() {
  const emitter = createEmitter();
  let isConnected = true;

  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },

    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      emitter.emit(isConnected);
    },
  };
}
