import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RegionCode } from '@/domain/geo/regions';
import type { Place } from '@/domain/places/types';
import type { Attraction, Festival } from '@/domain/travel/types';

export type TabRoutes = { Map: undefined; Travel: undefined; Starred: undefined };

/** A screen is handed a copy of its subject, so that it opens at once and with nothing cached. */
export type StackRoutes = {
  Tabs: undefined;
  Place: { place: Place };
  Dish: { place: Place; dishName: string };
  Region: { region: RegionCode };
  Sight: { attraction: Attraction };
  Festival: { festival: Festival };
  Criteria: undefined;
  Settings: undefined;
  Method: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
