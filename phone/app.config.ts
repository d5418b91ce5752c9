import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.carwash.counter';
const LIME = '#C8F000';

const serverAddress = process.env.CARWASH_SERVER ?? '';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'The camera reads licence plates, to find a member quickly.',
    NSPhotoLibraryUsageDescription: "Choose a banner for the shop's official account.",
    NSLocalNetworkUsageDescription: "Reach the receipt printer and server on the shop's network.",
  },
  zh: {
    NSCameraUsageDescription: '用于拍摄车牌，快速查找会员。',
    NSPhotoLibraryUsageDescription: '用于选择门店公众号的横幅图片。',
    NSLocalNetworkUsageDescription: '用于连接门店网络中的小票打印机和服务器。',
  },
};

const config: ExpoConfig = {
  name: 'Carwash',
  slug: 'carwash',
  scheme: 'carwash',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription: permissionTexts.en.NSLocalNetworkUsageDescription,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: LIME },
    // The saved sign-in and customer list must not leave the phone in a cloud backup.
    allowBackup: false,
    // Expo's template and the printer's socket library ask for these, and the app uses neither.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.CHANGE_NETWORK_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: { en: { ios: permissionTexts.en }, 'zh-Hans': { ios: permissionTexts.zh } },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: LIME },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // A build made for an HTTPS server never sends in the clear. Others may try a shop's own network.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: !serverAddress.startsWith('https:') } },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverAddress },
};

export default config;
