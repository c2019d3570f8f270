const { i18n, inLanguage, LANGUAGES } = require('@private-driver/core/language');
const { permissionWords } = require('@private-driver/core/words/permissions');
const { withEntitlementsPlist } = require('expo/config-plugins');
const catalogues = require('../core/locales/index.js');
const { version } = require('./package.json');

const PAGE = '#0A0A0F';
const mapKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

i18n.load(catalogues);
const languages = Object.keys(LANGUAGES);
const reasons = permissionWords();

/** expo-notifications asks for remote push, and the app's notifications are all local. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = {
  name: 'Private Driver',
  slug: 'private-driver',
  scheme: 'privatedriver',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: inLanguage(language, permissionWords) }]),
  ),
  ios: { bundleIdentifier: 'it.privatedriver.app' },
  android: {
    package: 'it.privatedriver.app',
    // Saved chats and contacts must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAGE },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  // The server has the web app under a path, which phone bundles must not get.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: {
    googleMaps: {
      android: Boolean(mapKeys.androidGoogleMapsApiKey),
      ios: Boolean(mapKeys.iosGoogleMapsApiKey),
    },
  },
  plugins: [
    // A plugin's changes are made after those of the plugins below it.
    withoutRemotePush,
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: PAGE }],
    ['react-native-maps', mapKeys],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#C9A84C' }],
    '@react-native-community/datetimepicker',
  ],
};
