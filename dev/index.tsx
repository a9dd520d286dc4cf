import './coveredScreens.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { MapComponent } from '@/components/map/types';
import { createSources } from '@/services/providers/createSources';

import { PhoneFrame } from './PhoneFrame';
import { DEV_SERVICE_KEY } from './portal/key';
import { preventClippedScroll } from './preventClippedScroll';
import { scopedStorage } from './scopedStorage';

/* eslint-disable @typescript-eslint/no-require-imports -- each map fails to load on the other's platform */
const MapView: MapComponent =
  Platform.OS === 'web'
    ? require('./map/BrowserMap').BrowserMap
    : require('@/components/map/GoogleMap').GoogleMap;
/* eslint-enable @typescript-eslint/no-require-imports */

if (Platform.OS === 'web') preventClippedScroll();

const sources = createSources({
  serviceKey: DEV_SERVICE_KEY,
  platform: Platform.OS,
  // The exported build is served by the portal itself.
  address: process.env.EXPO_PUBLIC_PORTAL_ADDRESS ?? window.location.origin,
});

const dataFolder = process.env.EXPO_PUBLIC_DATA_FOLDER;
const storage = dataFolder ? scopedStorage(AsyncStorage, dataFolder) : AsyncStorage;

registerRootComponent(() => (
  <PhoneFrame caption={dataFolder ? 'Rows from a local folder' : 'Sample data'}>
    <App sources={sources} storage={storage} MapView={MapView} />
  </PhoneFrame>
));
