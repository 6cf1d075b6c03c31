const { withAppBuildGradle } = require('expo/config-plugins');

/** The stores refuse an upload unless this has gone up. */
const BUILD = 1;
const NIGHT_FERN = '#12312C';

const server = process.env.EXPO_PUBLIC_API_URL;
const linkHost = server?.startsWith('https://') ? new URL(server).host : undefined;

// Gradle raises this to the version that expo-video uses.
const MEDIA3_UI = 'implementation("androidx.media3:media3-ui:1.9.0")';

/**
 * track-player's ExoPlayer 2 and expo-video's Media3 have layouts with the same names, and a video
 * view crashes on ExoPlayer's. Android keeps those of the library that is listed first.
 */
const withMedia3First = (config) =>
  withAppBuildGradle(config, (mod) => {
    const gradle = mod.modResults;
    if (!gradle.contents.includes(MEDIA3_UI))
      gradle.contents = gradle.contents.replace(/^dependencies \{/m, `$&\n    ${MEDIA3_UI}`);
    return mod;
  });

module.exports = {
  name: 'Fernhour',
  slug: 'fernhour',
  scheme: 'fernhour',
  version: '1.0.0',
  icon: `${__dirname}/assets/icon.png`,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.fernhour',
    buildNumber: String(BUILD),
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.fernhour',
    versionCode: BUILD,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: NIGHT_FERN,
    },
    // Without this, Android 12 and later may deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/item/', '/recipe/'].map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { favicon: `${__dirname}/assets/favicon.png`, output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${__dirname}/assets/adaptive-icon.png`,
        imageWidth: 240,
        backgroundColor: NIGHT_FERN,
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-notifications',
      { icon: `${__dirname}/assets/notification-icon.png`, color: NIGHT_FERN },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Background playback on Android is track-player's, which brings its own service.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-iap',
    withMedia3First,
  ],
};
