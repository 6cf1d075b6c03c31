const NIGHT_FERN = '#12312C';

const server = process.env.EXPO_PUBLIC_API_URL;
const linkHost = server?.startsWith('https://') ? new URL(server).host : undefined;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Fernhour',
  slug: 'fernhour',
  scheme: 'fernhour',
  version: '1.0.0',
  icon: `${__dirname}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.fernhour',
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.fernhour',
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
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    'expo-iap',
  ],
};
