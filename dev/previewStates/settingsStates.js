function buildSettingsState({ controlNames, ...state }) {
  return {
    ...state,
    steps: async (page) => {
      for (const name of ['Settings', ...controlNames]) await page.press(name);
    },
  };
}

export const SETTINGS_STATES = {
  'settings-push-off': buildSettingsState({ controlNames: [], expectedText: 'Push alerts' }),
  'settings-push-on': buildSettingsState({
    controlNames: ['Push alerts', 'Red line', 'Orange line'],
    expectedText: 'Yellow',
  }),
  'settings-no-line': buildSettingsState({
    controlNames: ['Push alerts'],
    expectedText: 'Choose at least one line',
  }),
  'settings-permission-denied': buildSettingsState({
    services: { notificationPromptAnswer: 'denied' },
    controlNames: ['Push alerts'],
    expectedText: 'Notifications are off',
  }),
  'settings-relay-refused': buildSettingsState({
    services: { pushRelay: { mode: 'refuse' } },
    controlNames: ['Push alerts'],
    expectedText: 'couldn’t be turned on',
  }),
};
