import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '@/constants/storageKeys';

// Read once at launch, so that a store holds its saved state on first render.
const values = new Map();
let lastWrite = Promise.resolve();

// A full or blocked disk must not stop the app: the state lives on in memory.
const ignore = () => {};

export async function loadSavedState() {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(STORAGE_KEYS.stores))
  );
  values.clear();
  for (const [key, json] of entries) values.set(key, JSON.parse(json));
}

/** Synchronous storage in the shape that zustand's `persist` takes. */
export const savedState = {
  getItem: (key) => values.get(key) ?? null,
  setItem(key, value) {
    values.set(key, value);
    lastWrite = AsyncStorage.setItem(key, JSON.stringify(value)).catch(ignore);
  },
  removeItem(key) {
    values.delete(key);
    AsyncStorage.removeItem(key).catch(ignore);
  },
  /** For a value that is on the disk already. */
  noteItem: (key, value) =>
    value ? values.set(key, value) : values.delete(key),
  keysUnder: (prefix) =>
    [...values.keys()].filter((key) => key.startsWith(prefix)),
};

export const savedStateWritten = () => lastWrite;
