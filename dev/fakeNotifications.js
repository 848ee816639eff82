import { createEmitter } from './createEmitter';
import { createFakePermission } from './fakePermission';

/** Collects `{ alertId, title, body }` in `posted`. Like the OS, it drops them without permission. */
export function createFakeNotifications({
  appState,
  permission = 'undetermined',
  promptAnswer = 'granted',
  initialAlertId = null,
}) {
  const osPermission = createFakePermission({ appState, status: permission, promptAnswer });
  const presses = createEmitter();
  const posted = [];

  return {
    hasPermission: async () => osPermission.getStatus() === 'granted',
    requestPermission: async () => (await osPermission.requestStatus()) === 'granted',
    async postAlert(notification) {
      if (osPermission.getStatus() === 'granted') posted.push(notification);
    },
    getInitialAlertId: async () => initialAlertId,
    subscribeToAlertPresses: presses.subscribe,

    posted,
    pressAlert: presses.emit,
    answerPrompt: osPermission.answerPrompt,
    setPermission: osPermission.setStatus,
  };
}
