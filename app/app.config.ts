import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { drawBrand } from './plugins/brand';
import { readSettings } from './plugins/settings';

const settings = readSettings(process.env);
const { color, ground, icons } = drawBrand(__dirname, settings);
const mapsKey = settings.GOOGLE_MAPS_API_KEY;
const release =
  process.env.APP_PROFILE === 'production' ||
  // How Gradle and Xcode bundle a release, whoever starts them.
  (process.argv.includes('export:embed') &&
    process.env.NODE_ENV === 'production');

// The address is compiled in, and release builds refuse plain HTTP, so one
// without it could never download a schedule.
if (
  release &&
  !/^https:\/\/./.test(process.env.EXPO_PUBLIC_BACKEND_URL ?? '')
) {
  throw new Error(
    'Set EXPO_PUBLIC_BACKEND_URL to the https address of your backend.',
  );
}

const permissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

/** Apple's codes for why the libraries call APIs that could identify a phone. */
const API_REASONS = {
  DiskSpace: 'E174.1', // To see that a download fits.
  FileTimestamp: 'C617.1', // Of the app's own files.
  SystemBootTime: '35F9.1', // For timers.
  UserDefaults: 'CA92.1', // The app's own.
};

const config: ExpoConfig = {
  name: settings.APP_NAME ?? 'Offline Transit',
  slug: settings.EAS_SLUG,
  owner: settings.EAS_OWNER,
  description: 'Rail and bus timetables that work without a connection.',
  scheme: settings.APP_SCHEME ?? 'offlinetransit',
  version,
  icon: icons.icon,
  primaryColor: color ?? ground,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: settings.APP_ID,
    buildNumber: settings.APP_BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
        ([api, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        }),
      ),
    },
  },
  android: {
    package: settings.APP_ID,
    versionCode: Number(settings.APP_BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: icons.adaptive,
      monochromeImage: icons.monochrome,
      backgroundColor: ground,
    },
    permissions: permissions(
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
    ),
    // Added by the template and by libraries, for features that go unused.
    blockedPermissions: permissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'USE_FULL_SCREEN_INTENT',
    ),
  },
  web: { output: 'single', lang: 'en' },
  extra: {
    brand: { name: settings.APP_NAME, color },
    hasMapsKey: mapsKey !== undefined,
    eas: { projectId: settings.EAS_PROJECT_ID },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-font',
    'expo-status-bar',
    'expo-web-browser',
    // The words are English, so a right-to-left phone must not mirror them.
    ['expo-localization', { supportsRTL: false }],
    ['./plugins/notification-icon', icons.notification],
    // Its scheme, which the bundler's QR code uses, is not the agency's own.
    ['expo-dev-client', { addGeneratedScheme: !release }],
    [
      'expo-splash-screen',
      {
        image: icons.splash,
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { image: icons.splash, backgroundColor: '#0E0E11' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location finds the nearest stations. It never leaves this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store demands this text.
        motionUsagePermission:
          'This app does not read motion or fitness activity, and works without it.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-build-properties',
      {
        // Built with the iOS 27 SDK, an app without scenes stops at launch.
        ios: { enableSceneSupport: true },
        android: {
          // Relative to android/app. Notifee ships its core in its package.
          extraMavenRepos: [
            '../../../node_modules/@notifee/react-native/android/libs',
          ],
        },
      },
    ],
  ],
};

export default config;
