import { darkPalette, lightPalette } from '@/theme/palette';

/** A generated file's text with no space between its tags, or nothing if it is missing. */
export type ReadFile = (path: string) => string;

export const MAPS_KEYS = {
  GOOGLE_MAPS_IOS_KEY: 'ios-placeholder',
  GOOGLE_MAPS_ANDROID_KEY: 'android-placeholder',
};

const ANDROID_PERMISSIONS = 'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION INTERNET VIBRATE';

function captures(text: string, pattern: RegExp): string {
  return Array.from(text.matchAll(pattern), ([, capture]) => capture)
    .sort()
    .join(' ');
}

export function androidClaims(read: ReadFile): Record<string, boolean> {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const resource = (path: string): string => read(`android/app/src/main/res/${path}`);
  const permissions = captures(
    manifest,
    /<uses-permission(?![^>]*tools:node="remove")[^>]*android:name="[^"]*\.(\w+)"/g,
  );

  return {
    'android: backup is off': manifest.includes('android:allowBackup="false"'),
    'android: stored data is left out of a transfer to a new phone':
      manifest.includes('android:dataExtractionRules="@xml/no_transfer"') &&
      resource('xml/no_transfer.xml').includes('<device-transfer><exclude domain="database"'),
    'android: asks only for foreground location, network and vibration':
      permissions === ANDROID_PERMISSIONS,
    'android: a release allows no cleartext traffic':
      manifest.includes('android:usesCleartextTraffic="false"') &&
      !manifest.includes('android:networkSecurityConfig'),
    'android: storage is raised to 64 MB': /^AsyncStorage_db_size_in_MB=64$/m.test(
      read('android/gradle.properties'),
    ),
    'android: Google Maps has its key': manifest.includes(
      `"com.google.android.geo.API_KEY" android:value="${MAPS_KEYS.GOOGLE_MAPS_ANDROID_KEY}"`,
    ),
    'android: is named in both languages':
      resource('values/strings.xml').includes('"app_name">Bapgil<') &&
      resource('values-b+ko/strings.xml').includes('"app_name">"밥길"<'),
    "android: follows the device's theme": /user_interface_style"[^>]*>automatic</.test(
      resource('values/strings.xml'),
    ),
    "android: the splash has the app's ground in both themes":
      resource('values/colors.xml').includes(`"splashscreen_background">${lightPalette.ground}`) &&
      resource('values-night/colors.xml').includes(
        `"splashscreen_background">${darkPalette.ground}`,
      ),
  };
}

export function iosClaims(read: ReadFile): Record<string, boolean> {
  const info = read('ios/Bapgil/Info.plist');
  const korean = read('ios/Bapgil/Supporting/ko.lproj/InfoPlist.strings');
  const english = read('ios/Bapgil/Supporting/en.lproj/InfoPlist.strings');

  return {
    'ios: asks for location only while in use':
      captures(info, /<key>NS((?:Location|Motion)\w*)UsageDescription</g) === 'LocationWhenInUse' &&
      !info.includes('UIBackgroundModes'),
    'ios: allows no cleartext traffic to the internet':
      info.includes('<key>NSAllowsArbitraryLoads</key><false/>') &&
      !info.includes('NSExceptionDomains'),
    'ios: Google Maps is linked and has its key':
      read('ios/Podfile').includes("pod 'react-native-maps/Google'") &&
      read('ios/Bapgil/AppDelegate.swift').includes(
        `GMSServices.provideAPIKey("${MAPS_KEYS.GOOGLE_MAPS_IOS_KEY}")`,
      ),
    'ios: is named in both languages':
      english.includes('CFBundleDisplayName = "Bapgil"') &&
      korean.includes('CFBundleDisplayName = "밥길"'),
    'ios: explains the location request in both languages':
      /WhenInUseUsageDescription = "[^"]*location/.test(english) &&
      /WhenInUseUsageDescription = "[^"]*위치/.test(korean),
    "ios: follows the device's theme": info.includes(
      '<key>UIUserInterfaceStyle</key><string>Automatic<',
    ),
  };
}
