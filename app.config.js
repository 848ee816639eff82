const { version } = require('./package.json');

const APPLICATION_ID = 'app.railcue';

// The header and accent tokens of src/config/theme.js, which a CommonJS file cannot import.
const HEADER_COLORS = { light: '#062B4F', dark: '#0A2440' };
const ACCENT_COLOR = '#005EA8';

// Added by Expo's template or by a library's manifest, and never used by the app.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

// Added by ShortcutBadger, a dependency of expo-notifications. The app sets no launcher badge.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Railcue',
  slug: 'railcue',
  scheme: 'railcue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // HTTPS only, apart from a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
  },
  plugins: [
    // The first plugin's changes are applied last, after those that it undoes.
    './plugins/withoutUnusedIosCapabilities',
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Railcue uses your location to show the nearest stations and when to leave for your train. It never leaves your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 192,
        backgroundColor: HEADER_COLORS.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: HEADER_COLORS.dark },
      },
    ],
  ],
};
