import { createEmitter } from './createEmitter';

// The `change` events that React Native emits on each platform. Android emits none for its
// notification shade, and reports a permission dialog as 'background'.
const IOS_SEQUENCES = {
  background: ['inactive', 'background'],
  controlCenter: ['inactive'],
  dialog: ['inactive'],
};
const ANDROID_SEQUENCES = { background: ['background'], controlCenter: [], dialog: ['background'] };

export function createFakeAppState({ platform = process.env.EXPO_OS, state = 'active' } = {}) {
  const sequences = platform === 'android' ? ANDROID_SEQUENCES : IOS_SEQUENCES;
  const emitter = createEmitter();
  let currentState = state;

  function setState(nextState) {
    if (nextState === currentState) return;
    currentState = nextState;
    emitter.emit(nextState);
  }

  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,

    setState,
    goToBackground: () => sequences.background.forEach(setState),
    showControlCenter: () => sequences.controlCenter.forEach(setState),
    showDialog: () => sequences.dialog.forEach(setState),
    returnToForeground: () => setState('active'),
  };
}
