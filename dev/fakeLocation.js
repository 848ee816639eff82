import { createFakePermission } from './fakePermission';

// About 300 m north of Metro Center.
const DEFAULT_POSITION = { lat: 38.901, lon: -77.0281 };
const DEFAULT_ACCURACY_METERS = 15;
const SLOW_DELAY_MS = 20000;

/** `mode` is 'ok', 'slow', 'failed' or 'off' (Location Services is off for the whole phone). */
export function createFakeLocation({
  appState,
  permission = 'granted',
  promptAnswer = 'granted',
  position = DEFAULT_POSITION,
  mode = 'ok',
}) {
  const osPermission = createFakePermission({ appState, status: permission, promptAnswer });
  let currentPosition = position;
  let currentMode = mode;
  let readCount = 0;

  return {
    getPermission: async () => osPermission.getStatus(),
    requestPermission: osPermission.requestStatus,
    isEnabled: async () => currentMode !== 'off',
    async getPosition() {
      readCount += 1;
      const { lat, lon, accuracyMeters = DEFAULT_ACCURACY_METERS } = currentPosition;
      if (currentMode === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
      } else if (currentMode !== 'ok') {
        throw new Error(`The fake location is in mode "${currentMode}".`);
      }
      return { lat, lon, accuracyMeters };
    },

    getReadCount: () => readCount,
    answerPrompt: osPermission.answerPrompt,
    setPermission: osPermission.setStatus,
    setPosition(nextPosition) {
      currentPosition = nextPosition;
    },
    setMode(nextMode) {
      currentMode = nextMode;
    },
  };
}
