import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.echotop';
const BRAND_COLOR = '#1E2B7A';

const config: ExpoConfig = {
  name: 'Echotop',
  slug: 'echotop',
  scheme: 'echotop',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Echotop shows the weather where you are. Only a point rounded to about 7 miles leaves your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Echotop reads quiz questions from a photo, on your phone.',
        photosPermission: 'Echotop reads quiz questions from a photo, on your phone.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      'react-native-bootsplash',
      { logo: './assets/logo.svg', logoWidth: 128, background: BRAND_COLOR },
    ],
  ],
};

export default config;
