import { useEffect, useState } from 'react';

import type { Place } from '@/domain/places/types';
import type { RatePlace } from '@/domain/rating/ratePlace';
import { createPause } from '@/services/pause';

import { rateWithoutTable, useRater } from './useFoodTable';

/**
 * After a table change, returns the previous rater until the new one has rated `places` in time
 * slices. Rating a dense view during a render would block the JavaScript thread.
 */
export function useWarmedRater(places: readonly Place[]): RatePlace {
  const latestRater = useRater();
  const [warmedRater, setWarmedRater] = useState(() => latestRater);
  // The first table applies at once, since there are no earlier scores to show meanwhile.
  if (warmedRater === rateWithoutTable && latestRater !== rateWithoutTable) {
    setWarmedRater(() => latestRater);
  }

  useEffect(() => {
    if (warmedRater === latestRater) return;
    let isCancelled = false;
    async function warmRater(): Promise<void> {
      const pause = createPause();
      for (const place of places) {
        latestRater(place);
        await pause();
        if (isCancelled) return;
      }
      setWarmedRater(() => latestRater);
    }
    void warmRater();
    return () => {
      isCancelled = true;
    };
  }, [latestRater, places, warmedRater]);

  return warmedRater;
}
