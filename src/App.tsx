import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { MapContext } from '@/components/map/AppMap';
import type { MapComponent } from '@/components/map/types';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Toasts } from '@/components/ui/Toasts';
import { ServicesContext } from '@/hooks/useServices';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { Entrance } from '@/navigation/Entrance';
import { createServices, type Services } from '@/services/createServices';
import { watchDevice } from '@/services/deviceEvents';
import type { Sources } from '@/services/sources';
import type { DeviceStorage } from '@/services/storage';
import { createStore } from '@/store/createStore';
import { restoreSettings, restoreStars } from '@/store/persistence';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface Props {
  /** Null in a build that has no service key. */
  sources: Sources | null;
  storage: DeviceStorage;
  MapView: MapComponent;
}

function ServicesProvider({
  services,
  children,
}: {
  services: Services | null;
  children: ReactNode;
}): ReactNode {
  if (!services) return children;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function App({ sources, storage, MapView }: Props): ReactElement {
  const [services] = useState(() => sources && createServices(sources, storage));
  const [store] = useState(() =>
    createStore({ storage, makeRoom: async () => services?.cache.makeRoom() ?? false }),
  );
  useEffect(() => watchDevice(), []);
  useEffect(() => {
    void store.dispatch(restoreSettings());
    void store.dispatch(restoreStars());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <LanguageProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <ServicesProvider services={services}>
                  <MapContext value={MapView}>
                    <Entrance hasSources={services !== null} />
                  </MapContext>
                </ServicesProvider>
              </ErrorBoundary>
              <Toasts />
            </ThemeProvider>
          </LanguageProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
