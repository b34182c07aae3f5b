import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { revokeLeftSessions } from '@/lib/accounts/signOut';
import { allowOfflineLaunch } from '@/lib/device/offlineLaunch';
import { i18n } from '@/lib/i18n';
import { watchKeys } from '@/lib/keyboard/watchKeys';
import {
  onConnectivityChange,
  watchConnectivity,
} from '@/lib/query/connectivity';
import { keepQueriesSaved, restoreQueries } from '@/lib/query/persistence';
import { followOtherTabs } from '@/stores/otherTabs';
import { restoreSavedStores } from '@/stores/savedStore';
import { restoreSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

// The router would hide it at once, over a screen that is still blank.
SplashScreen.preventAutoHideAsync();

function followLanguage({ language }) {
  if (language !== i18n.language) i18n.changeLanguage(language);
}

async function restore() {
  await restoreSavedStores();
  await restoreSession();
  revokeLeftSessions();
  await restoreQueries();
}

/** Restores what the device has saved. True once the first screen may draw. */
export function useLaunch() {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    allowOfflineLaunch();
    followLanguage(useSettings.getState());
    const stops = [
      useSettings.subscribe(followLanguage),
      watchConnectivity(),
      onConnectivityChange((isOnline) => isOnline && revokeLeftSessions()),
      watchKeys(),
      keepQueriesSaved(),
      followOtherTabs(),
    ];
    // Unreadable storage still leaves an app that can sign in again.
    restore()
      .catch(console.warn)
      .then(() => setReady(true));
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
