import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { DAY, SECOND } from '@/domain/time';
import { onSessionEnd, useSession } from '@/stores/session';
import { queryClient } from './client';
import { changesSnapshot, serializeSnapshot } from './snapshot';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: STORAGE_KEYS.queryCache,
  serialize: serializeSnapshot,
  throttleTime: 0,
});

const options = () => ({
  queryClient,
  persister,
  maxAge: 14 * DAY,
  buster: `${Constants.expoConfig?.version}:${useSession.getState().user?.id}`,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persist !== false,
  },
});

export const restoreQueries = () => persistQueryClientRestore(options());

/**
 * Saves the cache at most once a second, where the library's own subscriber
 * would copy it on every event, and empties it when a session ends.
 */
export function keepQueriesSaved() {
  let timer = null;
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (!changesSnapshot(event)) return;
    timer ??= setTimeout(() => {
      timer = null;
      persistQueryClientSave(options());
    }, SECOND);
  });
  const stopWiping = onSessionEnd(() => {
    queryClient.clear();
    persister.removeClient();
  });

  return () => {
    clearTimeout(timer);
    stopSaving();
    stopWiping();
  };
}
