const LANGUAGES = ['en', 'sv', 'de', 'fr', 'es', 'it', 'pt', 'ja', 'ko'];
const APPLICATION_ID = 'app.stepwell.mobile';
const ACCENT_COLOR = '#0B63E5';

const permissionTexts = require('./locales/en/native.json').ios;

/** `root` is the path from the Expo project to this directory; dev/app passes its own. */
function buildAppConfig({ root = '.' }) {
  return {
    name: 'Stepwell',
    slug: 'stepwell',
    scheme: 'stepwell',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: `${root}/assets/icon.png`,
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `${root}/locales/${language}/native.json`])
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${root}/assets/adaptive-icon.png`,
        monochromeImage: `${root}/assets/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      `${root}/plugins/withAsyncStorageSize`,
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-splash-screen',
        {
          image: `${root}/assets/splash-icon.png`,
          imageWidth: 96,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#0B0D12' },
        },
      ],
    ],
  };
}

module.exports = buildAppConfig;
