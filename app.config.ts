import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const APP_ID = 'app.bapgil';
const TEAL = '#0d9488';

const TEXTS = {
  en: {
    name: 'Bapgil',
    location: 'Bapgil uses your location to show places to eat near you and how far away they are.',
  },
  ko: {
    name: '밥길',
    location: '가까운 음식점과 그곳까지의 거리를 보여 드리기 위해 현재 위치를 사용합니다.',
  },
};

const MAPS_KEYS = {
  ios: process.env.GOOGLE_MAPS_IOS_KEY?.trim(),
  android: process.env.GOOGLE_MAPS_ANDROID_KEY?.trim(),
};

const BLOCKED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** A dangerous mod runs only when native files are written, so `start` and `export` need no key. */
const withRequiredMapsKey: ConfigPlugin<keyof typeof MAPS_KEYS> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      if (MAPS_KEYS[platform]) return mod;
      throw new Error(
        `GOOGLE_MAPS_${platform.toUpperCase()}_KEY is not set, and the map cannot start without it. ` +
          'Copy .env.example to .env, fill it in and run `npx expo prebuild --clean`.',
      );
    },
  ]);

/** Android's default of 6 MB cannot hold the dish table and a city's places. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return mod;
  });

const withApplicationAttributes: ConfigPlugin<Record<string, string>> = (config, attributes) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, attributes);
    return mod;
  });

/** Android 8 and older allow plain HTTP unless told not to. Debug builds override this for Metro. */
const withoutCleartext: ConfigPlugin = (config) =>
  withApplicationAttributes(config, { 'android:usesCleartextTraffic': 'false' });

const NO_TRANSFER_RULES = `<data-extraction-rules>
  <cloud-backup><exclude domain="database" path="." /></cloud-backup>
  <device-transfer><exclude domain="database" path="." /></device-transfer>
</data-extraction-rules>
`;

/** Since Android 12, turning backup off no longer stops a copy to a new phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const withRulesFile = withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'no_transfer.xml'), NO_TRANSFER_RULES);
      return mod;
    },
  ]);
  return withApplicationAttributes(withRulesFile, {
    'android:dataExtractionRules': '@xml/no_transfer',
  });
};

const app: ExpoConfig = {
  name: TEXTS.en.name,
  slug: 'bapgil',
  scheme: 'bapgil',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  primaryColor: TEAL,
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(TEXTS).map(([language, { name, location }]) => [
      language,
      {
        ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: location },
        android: { app_name: name },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A backup would copy health criteria and stars to Google Drive.
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: TEAL,
    },
  },
  plugins: [
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: MAPS_KEYS.ios, androidGoogleMapsApiKey: MAPS_KEYS.android },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: TEXTS.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(TEXTS) }],
    [
      'expo-splash-screen',
      {
        imageWidth: 180,
        image: './assets/brand/splash-light.png',
        backgroundColor: '#f9fafb',
        dark: { image: './assets/brand/splash-dark.png', backgroundColor: '#111827' },
      },
    ],
  ],
};

const OWN_PLUGINS: ConfigPlugin[] = [
  (config) => withRequiredMapsKey(config, 'ios'),
  (config) => withRequiredMapsKey(config, 'android'),
  withLargerStorage,
  withoutCleartext,
  withoutDeviceTransfer,
];

export default OWN_PLUGINS.reduce((config, plugin) => plugin(config), app);
