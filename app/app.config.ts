import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const ACCENT = '#346556';
const APP_ID = process.env.APP_ID ?? 'com.example.quotation';
const CAMERA_USE = 'The camera scans QR tags and takes photos of products.';

/** Android caps AsyncStorage at 6 MB, which a catalogue and its quotations outgrow. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key);
    gradle.modResults.push({ type: 'property', key, value: '256' });
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Quotations',
  slug: 'retail-sales-quotation',
  version: '0.1.0',
  scheme: 'quotation',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A shop's customers stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT },
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  // Set by scripts/buildWeb.ts alone: on a phone it would move the assets.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pictures that you choose become product photos.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: ACCENT }],
  ],
};

export default withRoomyStorage(config);
