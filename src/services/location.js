import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { SECOND_MS } from '../config/limits';

// A fix this recent and this accurate saves the wait for a new one.
const LAST_KNOWN_OPTIONS = { maxAge: 30 * SECOND_MS, requiredAccuracy: 100 };

const CURRENT_OPTIONS = {
  // Android's Balanced never uses GPS, and iOS's High can wait past the timeout indoors.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  // On Android that dialog backgrounds the app, and each return from it would open another.
  mayShowUserSettingsDialog: false,
};

export function createLocation() {
  let hasPrompted = false;

  return {
    /** Resolves to 'undetermined' (a prompt is due), 'granted' or 'denied'. */
    async getPermission() {
      const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied. Ask again, once per launch.
      return status === 'denied' && canAskAgain && !hasPrompted ? 'undetermined' : status;
    },
    async requestPermission() {
      hasPrompted = true;
      const { status } = await Location.requestForegroundPermissionsAsync();
      return status;
    },
    isEnabled: () => Location.hasServicesEnabledAsync(),
    async getPosition() {
      const { coords } =
        (await Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS)) ??
        (await Location.getCurrentPositionAsync(CURRENT_OPTIONS));
      return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
    },
  };
}
