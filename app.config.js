const APP_ID = 'org.avestanscripture.dictionary';
const NAVY = '#2D4769';

// Expo's Android template asks for these, and the app uses none of them.
const DEFAULT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// A development build loads its JavaScript from Metro over the network.
const isNeeded = (permission) =>
  process.env.AVESTA_DEVELOPMENT_BUILD === '1' && permission === 'android.permission.INTERNET';

export default () => ({
  name: 'Avestan Scripture Dictionary',
  slug: 'avestan-scripture-dictionary',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: DEFAULT_PERMISSIONS.filter((permission) => !isNeeded(permission)),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    './plugins/withLeftToRightLayout.cjs',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#EDF2F6',
        dark: { image: './assets/images/splash.png', backgroundColor: '#1E1812' },
      },
    ],
  ],
});
