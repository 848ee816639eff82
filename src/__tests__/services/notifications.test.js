import '../support/mockDevelopmentBuild';

import nativeChannels from 'expo-notifications/build/NotificationChannelManager';
import nativePermissions from 'expo-notifications/build/NotificationPermissionsModule';
import nativeScheduler from 'expo-notifications/build/NotificationScheduler';
import nativeEmitter from 'expo-notifications/build/NotificationsEmitterModule';
import nativeHandler from 'expo-notifications/build/NotificationsHandlerModule';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createNotifications } from '../../services/notifications';

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function emitPress(data) {
  const response = buildResponse(data);
  nativeEmitter.getLastNotificationResponse.mockReturnValue(response);
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeEmitter.getLastNotificationResponse.mockReturnValue(null);
  nativeEmitter.clearLastNotificationResponse.mockImplementation(() => {
    nativeEmitter.getLastNotificationResponse.mockReturnValue(null);
  });
});

test.each([
  ['granted', true],
  ['denied', false],
  ['undetermined', false],
])('reads the native status %s as permitted: %s', async (status, isPermitted) => {
  nativePermissions.getPermissionsAsync.mockResolvedValue({ status });
  nativePermissions.requestPermissionsAsync.mockResolvedValue({ status });
  const notifications = createNotifications();

  expect(await notifications.hasPermission()).toBe(isPermitted);
  expect(await notifications.requestPermission()).toBe(isPermitted);
});

test("creates Android's channel before the prompt", async () => {
  let channelIds;
  nativePermissions.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = nativeChannels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted' };
  });

  await createNotifications().requestPermission();

  expect(channelIds).toEqual(Platform.select({ android: ['alerts'], ios: [] }));
});

test("posts at once, under the alert's id", async () => {
  await createNotifications().postAlert({ alertId: '7', title: 'Delays on Red', body: 'Smoke.' });

  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'alert:7',
    { title: 'Delays on Red', body: 'Smoke.', sound: true, data: { alertId: '7' } },
    Platform.select({ android: { type: 'channel', channelId: 'alerts' }, ios: null }),
  );
});

test('shows a notification that is posted in the foreground', async () => {
  createNotifications();

  DeviceEventEmitter.emit('onHandleNotification', { id: 'alert:7', ...buildResponse({}) });
  await new Promise(setImmediate);

  expect(nativeHandler.handleNotificationAsync).toHaveBeenCalledWith(
    'alert:7',
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});

test('returns the alert that launched the app only once', async () => {
  const notifications = createNotifications();
  emitPress({ alertId: '7' });

  expect(await notifications.getInitialAlertId()).toBe('7');
  expect(await notifications.getInitialAlertId()).toBeNull();
});

test('reports presses that carry an alert id, until unsubscribed', () => {
  const alertIds = [];
  const unsubscribe = createNotifications().subscribeToAlertPresses((id) => alertIds.push(id));

  emitPress({ alertId: '7' });
  emitPress(null);
  unsubscribe();
  emitPress({ alertId: '8' });

  expect(alertIds).toEqual(['7']);
});

test('does not reopen a pressed alert when the app mounts again', async () => {
  const notifications = createNotifications();
  const unsubscribe = notifications.subscribeToAlertPresses(() => {});
  emitPress({ alertId: '7' });

  unsubscribe();

  expect(await notifications.getInitialAlertId()).toBeNull();
});
