import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells queries when the connection or the app comes back. Returns the way to stop. */
export function watchDevice(): () => void {
  // The probe would call a Google host. It has to be off before the first listener is added.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Null means not known yet.
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no changes to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
