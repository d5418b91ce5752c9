import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Carwash',
  slug: 'carwash',
  scheme: 'carwash',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-localization', '@react-native-community/datetimepicker'],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverAddress: process.env.CARWASH_SERVER ?? '' },
};

export default config;
