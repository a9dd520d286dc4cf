import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { NoKeyScreen } from '@/screens/NoKeyScreen';
import { NoticeScreen } from '@/screens/NoticeScreen';
import { useAppSelector } from '@/store/hooks';

import { Navigation } from './Navigation';

/** Nothing is drawn until the criteria are known, so that no score shows under the wrong ones. */
export function Entrance({ hasSources }: { hasSources: boolean }): ReactElement | null {
  const isReady = useAppSelector((state) => state.storage.settingsRestored);
  const hasAccepted = useAppSelector((state) => state.preferences.noticeAcceptedAt !== null);
  useEffect(() => {
    if (isReady) hideSplash();
    // A first screen that throws unmounts this, and its apology must not stay under the splash.
    return hideSplash;
  }, [isReady]);

  if (!isReady) return null;
  if (!hasSources) return <NoKeyScreen />;
  return hasAccepted ? <Navigation /> : <NoticeScreen />;
}
