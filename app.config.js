const { version } = require('./package.json');

const BUNDLE_ID = 'uk.hearthwatch.app';
const BRAND_BLUE = '#07519C';

module.exports = {
  expo: {
    name: 'Hearthwatch',
    slug: 'hearthwatch',
    scheme: 'hearthwatch',
    version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: BUNDLE_ID,
    },
    android: {
      package: BUNDLE_ID,
      // Android's own backup would restore ciphertext without its keys.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
      ],
    },
    plugins: [
      './config/withStorageLimit',
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-iap',
      'expo-web-browser',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Hearthwatch uses Face ID to unlock your vault.' },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_BLUE, defaultChannel: 'alerts' },
      ],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
          },
          android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BRAND_BLUE,
          dark: { backgroundColor: '#0B1524' },
        },
      ],
    ],
  },
};
