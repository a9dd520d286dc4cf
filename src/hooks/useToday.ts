import { focusManager } from '@tanstack/react-query';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';

import { localDay } from '@/domain/travel/festivals';

function watchDay(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(check, startOfTomorrow().getTime() - Date.now());
  };
  check();
  // Timers stop while the app is in the background.
  const stopWatchingResume = focusManager.subscribe(check);
  return () => {
    clearTimeout(timer);
    stopWatchingResume();
  };
}

/** The device's calendar day, kept current across midnight and resumes. */
export function useToday(): string {
  return useSyncExternalStore(watchDay, () => localDay(new Date()));
}
