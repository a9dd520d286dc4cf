import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CriteriaScreen } from '@/screens/CriteriaScreen';
import { DishScreen } from '@/screens/DishScreen';
import { FestivalScreen } from '@/screens/FestivalScreen';
import { MapScreen } from '@/screens/MapScreen';
import { MethodScreen } from '@/screens/MethodScreen';
import { PlaceScreen } from '@/screens/PlaceScreen';
import { RegionScreen } from '@/screens/RegionScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SightScreen } from '@/screens/SightScreen';
import { StarredScreen } from '@/screens/StarredScreen';
import { TravelScreen } from '@/screens/TravelScreen';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Travel" component={TravelScreen} />
      <Tab.Screen name="Starred" component={StarredScreen} />
    </Tab.Navigator>
  );
}

function themeOf({ isDark, ground, card, text, border, accent }: Palette): Theme {
  const colors = {
    ...DefaultTheme.colors,
    background: ground,
    primary: accent.ink,
    card,
    text,
    border,
  };
  return { ...DefaultTheme, dark: isDark, colors };
}

export function Navigation(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={themeOf(usePalette())} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="Dish" component={DishScreen} />
        <Stack.Screen name="Region" component={RegionScreen} />
        <Stack.Screen name="Sight" component={SightScreen} />
        <Stack.Screen name="Festival" component={FestivalScreen} />
        <Stack.Screen name="Criteria" component={CriteriaScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Method" component={MethodScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
