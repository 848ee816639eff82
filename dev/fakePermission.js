/**
 * One OS permission. `status` is 'undetermined', 'granted' or 'denied'. `promptAnswer` is
 * 'granted', 'denied', or 'pending' for a dialog that stays open until `answerPrompt` is called.
 */
export function createFakePermission({ appState, status, promptAnswer }) {
  let currentStatus = status;
  let resolvePrompt = null;

  function waitForAnswer() {
    if (promptAnswer !== 'pending') return promptAnswer;
    return new Promise((resolve) => {
      resolvePrompt = resolve;
    });
  }

  return {
    getStatus: () => currentStatus,
    setStatus(nextStatus) {
      currentStatus = nextStatus;
    },
    answerPrompt: (answer) => resolvePrompt(answer),
    async requestStatus() {
      if (currentStatus !== 'undetermined') return currentStatus;
      appState.showDialog();
      currentStatus = await waitForAnswer();
      appState.returnToForeground();
      return currentStatus;
    },
  };
}
