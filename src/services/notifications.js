import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Service alerts',
    description: 'Delays and closures on the lines you follow',
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
}

function getAlertId(response) {
  const alertId = response?.notification.request.content.data?.alertId;
  return typeof alertId === 'string' ? alertId : null;
}

export function createNotifications() {
  // Without a handler, a notification that is posted in the foreground is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async hasPermission() {
      const { status } = await Notifications.getPermissionsAsync();
      return status === 'granted';
    },
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return status === 'granted';
    },
    async postAlert({ alertId, title, body }) {
      // A restored backup has the subscription but no channel.
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: `alert:${alertId}`,
        content: { title, body, sound: true, data: { alertId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    async getInitialAlertId() {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return getAlertId(response);
    },
    subscribeToAlertPresses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const alertId = getAlertId(response);
        if (alertId !== null) listener(alertId);
      });
      return () => {
        subscription.remove();
        // Android can mount the app again in the same process, which must not reopen the alert.
        Notifications.clearLastNotificationResponse();
      };
    },
  };
}
