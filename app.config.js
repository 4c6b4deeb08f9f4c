const { version } = require('./package.json');

const BRAND_COLOR = '#2B2A8F';

module.exports = {
  name: 'Fairday',
  slug: 'fairday',
  scheme: 'fairday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.fairday.mobile',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.fairday.mobile',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Android 12 and later deliver a reminder on time only with this permission.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    // Plugins edit the native projects in reverse order, so the first one runs after the others.
    './plugins/withoutUnusedPermissions',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl: process.env.FAIRDAY_API_URL },
};
