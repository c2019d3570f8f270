const { version } = require('./package.json');

const PAGE = '#0A0A0F';
const mapKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

module.exports = {
  name: 'Private Driver',
  slug: 'private-driver',
  scheme: 'privatedriver',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'it.privatedriver.app' },
  android: {
    package: 'it.privatedriver.app',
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
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: PAGE }],
    ['react-native-maps', mapKeys],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your location fills in where the trip starts.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Your photos are used for your profile, vehicles and documents.',
        cameraPermission: 'The camera photographs you, your vehicles and your documents.',
        microphonePermission: false,
      },
    ],
    'expo-notifications',
    '@react-native-community/datetimepicker',
  ],
};
