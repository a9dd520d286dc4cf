import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Bounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/distance';
import { hasMoved, SEOUL_CITY_HALL, streetView } from '@/domain/geo/views';
import { locate, type Whereabouts } from '@/services/location';

/** Seoul is not searched while a position may still come, so as not to spend calls on it. */
const POSITION_TIMEOUT_MS = 4000;
/** Flat enough that the screen's width alone sets the zoom. */
const CAMERA_ASPECT = 0.1;

interface Stance {
  /** Where the app last sent the map. Null until it knows where to start. */
  target: LatLng | null;
  /** Both are null while the map is still where it was sent. */
  view: Bounds | null;
  searched: Bounds | null;
}

export interface MapCamera {
  camera: Bounds;
  view: Bounds;
  searched: Bounds | null;
  whereabouts: Whereabouts | null;
  canSearchHere: boolean;
  onViewChange: (view: Bounds) => void;
  searchHere: () => void;
  goToUser: () => Promise<Whereabouts>;
}

function sentTo(target: LatLng | null): Stance {
  return { target, view: null, searched: null };
}

/** Where the map looks and which area is searched. `aspect` is the open map's height over width. */
export function useMapCamera(aspect: number): MapCamera {
  const [stance, setStance] = useState(sentTo(null));
  const [whereabouts, setWhereabouts] = useState<Whereabouts | null>(null);

  useEffect(() => {
    const stayOnSeoul = (): void =>
      setStance((now) => (now.target ? now : { ...now, target: SEOUL_CITY_HALL }));
    const timeout = setTimeout(stayOnSeoul, POSITION_TIMEOUT_MS);

    let hasPosition = false;
    const applyLocation = (location: Whereabouts): void => {
      setWhereabouts(location);
      if (!location.position) stayOnSeoul();
      else if (!hasPosition) {
        hasPosition = true;
        // Only the first position moves the camera, and not after the user has searched an area.
        setStance((current) => (current.searched ? current : sentTo(location.position)));
      }
    };
    void locate({ mayAsk: true }).then(applyLocation);
    // The position and the permission can both change while the app is in the background.
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) void locate({ mayAsk: false }).then(applyLocation);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, []);

  const centre = stance.target ?? SEOUL_CITY_HALL;
  const camera = useMemo(() => streetView(centre, CAMERA_ASPECT), [centre]);
  const aroundCentre = useMemo(() => streetView(centre, aspect), [centre, aspect]);
  const view = stance.view ?? aroundCentre;

  return {
    camera,
    view,
    whereabouts,
    searched: stance.searched ?? (stance.target && aroundCentre),
    canSearchHere: hasMoved(view, stance.searched ?? aroundCentre),
    onViewChange: useCallback((seen) => setStance((now) => ({ ...now, view: seen })), []),
    searchHere: () => setStance((now) => ({ ...now, searched: view })),
    goToUser: useCallback(async () => {
      const found = await locate({ mayAsk: true });
      setWhereabouts(found);
      if (found.position) setStance(sentTo(found.position));
      return found;
    }, []),
  };
}
