require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));
// On iOS the Google provider renders only if its native view is registered.
require('react-native').UIManager.hasViewManagerConfig = (name) => name.startsWith('AIR');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The build that Metro uses; the compiled one warns about worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// The sheet's scroll view needs worklets and a native tag, so its lists use a plain ScrollView.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  useBottomSheetScrollableCreator: () => undefined,
}));

jest.mock('expo-location');
jest.mock('expo-splash-screen');
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

// The preset's useColorScheme is a constant. The real hook follows `appearanceChanged` events.
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: { getColorScheme: () => 'light', addListener() {}, removeListeners() {} },
}));
