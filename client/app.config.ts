import type { ExpoConfig } from 'expo/config';

const BRAND = '#7C3BED';
const APP_ID = 'sa.chaletstadium.booking';
const MAP_KEY = process.env.ANDROID_MAP_KEY;

const WORDS = {
  en: {
    name: 'Chalet & Stadium',
    camera: 'The camera takes photos of a transfer receipt, a problem or your unit.',
    photos:
      'Your library is opened to attach photos of a transfer receipt, a problem or your unit.',
  },
  ar: {
    name: 'شاليه وملعب',
    camera: 'نستخدم الكاميرا لتصوير إيصال التحويل أو المشكلة أو وحدتك.',
    photos: 'نفتح مكتبة صورك لإرفاق صور إيصال التحويل أو المشكلة أو وحدتك.',
  },
};

const locales = Object.entries(WORDS).map(([language, { name, camera, photos }]) => [
  language,
  {
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
    android: { app_name: name },
  },
]);

export default {
  name: WORDS.en.name,
  slug: 'chalet-stadium-booking',
  version: '0.1.0',
  scheme: 'chaletstadium',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(locales),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // The session and drafts stay out of cloud backups.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'ar' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: '#F8F5FE' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: WORDS.en.camera,
        photosPermission: WORDS.en.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND, defaultChannel: 'default' },
    ],
    // The app mirrors itself by its own language, which may differ from the phone's.
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAP_KEY }],
  ],
  extra: { hasMapKey: Boolean(MAP_KEY) },
} satisfies ExpoConfig;
