import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { GoogleMap } from '@/components/map/GoogleMap';
import { createSources } from '@/services/providers/createSources';

const serviceKey = process.env.EXPO_PUBLIC_DATA_GO_KR_KEY?.trim();
const sources = serviceKey ? createSources({ serviceKey, platform: Platform.OS }) : null;

void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(App, { sources, storage: AsyncStorage, MapView: GoogleMap }),
);
