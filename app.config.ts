import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

const BACKGROUND_COLOR = '#0F131C';
const ACCENT_COLOR = '#0066FF';
const APPLICATION_ID = 'fr.auvolant.app';

/**
 * React Native's default flags, then `-fstrip-function-names`, which makes the bundle 14% smaller.
 * The source map restores the names in a stack trace: see docs/phone.md.
 */
export const ANDROID_HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

/** Builds the config for a project whose path to the repository root is `rootDirectory`. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;

  return {
    name: 'Auvolant',
    slug: 'auvolant',
    scheme: 'auvolant',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${imageDirectory}/icon.png`,
    locales: {
      en: `${rootDirectory}/src/locales/en/permissions.json`,
      fr: `${rootDirectory}/src/locales/fr/permissions.json`,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
      // Libraries declare these for features that the app does not use.
      // WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and earlier.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      'expo-router',
      ['expo-localization', { supportedLocales: ['en', 'fr'] }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Auvolant uses your location to sort shops by distance. It never leaves your phone.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Auvolant uses the photo you choose to illustrate your shop or an item.',
          cameraPermission: 'Auvolant uses the camera to photograph your shop or an item.',
          microphonePermission: false,
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission: false,
          recordAudioAndroid: false,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${imageDirectory}/notification-icon.png`, color: ACCENT_COLOR },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
    ],
    extra: {
      apiUrl: process.env.API_URL,
      hasAndroidMapsApiKey: Boolean(androidMapsApiKey),
    },
  };
}

/** A config plugin that sets the `hermesFlags` option of React Native's Gradle plugin. */
function withAndroidHermesFlags(config: ExpoConfig): ExpoConfig {
  const reactBlock = `\nreact {\n    hermesFlags = ${JSON.stringify(ANDROID_HERMES_FLAGS)}\n}\n`;

  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(reactBlock)) {
      gradleConfig.modResults.contents += reactBlock;
    }
    return gradleConfig;
  });
}

export default withAndroidHermesFlags(createAppConfig('.'));
