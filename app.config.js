const unusedPermissions = require('./config/unusedPermissions');
const { version } = require('./package.json');

const BUNDLE_ID = 'uk.hearthwatch.app';
const BRAND_BLUE = '#07519C';
const FACE_ID_PERMISSION = 'Hearthwatch uses Face ID to unlock your vault.';

module.exports = {
  expo: {
    name: 'Hearthwatch',
    slug: 'hearthwatch',
    scheme: 'hearthwatch',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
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
      blockedPermissions: unusedPermissions,
    },
    plugins: [
      './config/withManualPushToken',
      './config/withStorageLimit',
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-iap',
      'expo-web-browser',
      // Both plugins write the same Info.plist key, and `false` in either deletes it.
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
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
