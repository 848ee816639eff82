export const APP_STATES = {
  'app-splash': { standaloneScreen: 'splash' },
  'app-error': { standaloneScreen: 'error', expectedText: 'Something went wrong' },
};
