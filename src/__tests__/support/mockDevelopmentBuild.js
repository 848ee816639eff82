// jest-expo imitates Expo Go on iOS, where notifications and background tasks warn and Android's
// channel modules are absent. Import this file before those libraries.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  __esModule: true,
  default: { setNotificationChannelAsync: jest.fn() },
}));

jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
