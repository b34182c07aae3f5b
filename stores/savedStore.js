import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { loadSavedState, savedState } from '@/lib/storage/savedState';

const stores = new Map();

/** A zustand store that survives a restart. `select` picks what is saved. */
export function createSavedStore(key, initialize, select = (state) => state) {
  const store = create(
    persist(initialize, { name: key, storage: savedState, partialize: select })
  );
  stores.set(key, store);
  return store;
}

export async function restoreSavedStores() {
  await loadSavedState();
  for (const store of stores.values()) store.persist.rehydrate();
}

/** Takes over what another copy of the app has saved under `key`. */
export function adoptSavedState(key, value) {
  savedState.noteItem(key, value);
  stores.get(key)?.persist.rehydrate();
}

/** Also erases stores whose module no screen has loaded since the launch. */
export function eraseSavedStores(prefix) {
  for (const [key, store] of stores) {
    if (key.startsWith(prefix)) store.setState(store.getInitialState(), true);
  }
  savedState.keysUnder(prefix).forEach(savedState.removeItem);
}
