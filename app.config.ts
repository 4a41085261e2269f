import { env } from 'node:process';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APPLICATION_ID = 'app.echotop';
const BRAND_COLOR = '#1E2B7A';

const QUICK_ACTION_ICONS = Object.fromEntries(
  ['radar', 'alerts', 'aviation'].map((name) => [
    `shortcut_${name}`,
    { foregroundImage: `./assets/quick-actions/${name}.png`, backgroundColor: BRAND_COLOR },
  ]),
);

const WIDGET_FONTS = ['300Light', '400Regular', '600SemiBold'].map(
  (weight) =>
    `./node_modules/@expo-google-fonts/host-grotesk/${weight}/HostGrotesk_${weight}.ttf` as const,
);

const ANDROID_WIDGET_DEFAULTS = {
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  // The shortest period that Android accepts.
  updatePeriodMillis: 30 * 60_000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams['widgets'] = [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'CurrentWeather',
    label: 'Current weather',
    description: 'Temperature and conditions right now',
    previewImage: './assets/widgets/current.png',
    targetCellWidth: 2,
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'HourlyForecast',
    label: 'Hourly forecast',
    description: 'The next hours at a glance',
    previewImage: './assets/widgets/hourly.png',
    minWidth: '180dp',
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'DailyForecast',
    label: 'Daily forecast',
    description: 'Highs, lows and chance of rain for the days ahead',
    previewImage: './assets/widgets/daily.png',
    minWidth: '180dp',
  },
];

/** Apple's reason codes, for the APIs that the linked libraries call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** What the server receives: grid points, search text, and the text and random ID of Ask AI. */
const COLLECTED_DATA_TYPES = ['CoarseLocation', 'SearchHistory', 'OtherUserContent', 'DeviceID'];

const buildNumber = env.BUILD_NUMBER || '1';
const npmScriptName = env.npm_lifecycle_event;

/** Without its key, the build succeeds, and then a map throws on Android and is missing on iOS. */
function validateMapsKey(platform: 'android' | 'ios'): void {
  const name = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;
  if (!env[name]) {
    throw new Error(`${name} must be set. Copy .env.example to .env.local and add the key.`);
  }
}

function validateReleaseVariables(): void {
  const apiUrl = env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
  }
  validateMapsKey('android');
  validateMapsKey('ios');
}

if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a positive integer, got "${buildNumber}"`);
}
if (env.NODE_ENV === 'production') validateReleaseVariables();
if (npmScriptName === 'android' || npmScriptName === 'ios') validateMapsKey(npmScriptName);

const config: ExpoConfig = {
  name: 'Echotop',
  slug: 'echotop',
  scheme: 'echotop',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    appleTeamId: env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-image-picker needs WRITE_EXTERNAL_STORAGE for the camera on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Echotop and its travel widgets show the weather where you are. Only a point rounded to about 7 miles leaves your phone, and no route is kept.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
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
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      'react-native-bootsplash',
      { logo: './assets/logo.svg', logoWidth: 128, background: BRAND_COLOR },
    ],
    ['expo-quick-actions', { androidIcons: QUICK_ACTION_ICONS }],
    // A right-to-left system language would mirror the views, but not the charts or their gestures.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withBackupRules.ts',
    './plugins/withProguardRules.ts',
    './plugins/withTileResponseCache.ts',
    './plugins/withWidgetActivityConfigChanges.ts',
    ['react-native-android-widget', { fonts: WIDGET_FONTS, widgets: ANDROID_WIDGETS }],
    '@bacons/apple-targets',
    ['./plugins/withSharedWidgetSources.ts', { fonts: WIDGET_FONTS }],
  ],
};

export default config;
