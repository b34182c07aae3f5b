import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND } from '@/domain/time';
import { API_URL } from '@/lib/api/urls';

/** "Online" means that our own server answers, so no other host is ever probed. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3 * SECOND,
    useNativeReachability: false,
  });
  const stopProbing = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null)
      onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of network that happened in the background.
    if (state === 'active') NetInfo.refresh();
  });

  return () => {
    stopProbing();
    appState.remove();
  };
}

export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(online)` on each change. Returns the unsubscriber. */
export const onConnectivityChange = (listener) =>
  onlineManager.subscribe(listener);
