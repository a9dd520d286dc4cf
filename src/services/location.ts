import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import * as Location from 'expo-location';

import { boundsAround } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/distance';
import { regionsTouching } from '@/domain/geo/outlines';

export type Whereabouts =
  { status: 'found'; position: LatLng } | { status: 'off' | 'notFound' | 'abroad'; position: null };

/** On Android a request for the position can hang for good. */
const DEADLINE_MS = 8000;
const RECENT_FIX = { maxAge: minutesToMilliseconds(1), requiredAccuracy: 200 };

async function getCurrentFix(mayAsk: boolean): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), DEADLINE_MS);
  });
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Closing Android's accuracy dialog resumes the app, and a resume must not reopen it.
    mayShowUserSettingsDialog: mayAsk,
  }).catch(() => null);
  return Promise.race([fix, deadline]).finally(() => clearTimeout(timer));
}

async function findWhereabouts(mayAsk: boolean): Promise<Whereabouts> {
  const { granted } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted || !(await Location.hasServicesEnabledAsync()))
    return { status: 'off', position: null };

  const fix =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await getCurrentFix(mayAsk)) ??
    // Underground there is no new fix, and the street above is the best guess.
    (await Location.getLastKnownPositionAsync({ maxAge: minutesToMilliseconds(30) }));
  if (!fix) return { status: 'notFound', position: null };

  const position = { lat: fix.coords.latitude, lng: fix.coords.longitude };
  const isInKorea = regionsTouching(boundsAround(position, 0)).length > 0;
  return isInKorea ? { status: 'found', position } : { status: 'abroad', position: null };
}

export function locate({ mayAsk }: { mayAsk: boolean }): Promise<Whereabouts> {
  return findWhereabouts(mayAsk).catch(() => ({ status: 'notFound', position: null }));
}
