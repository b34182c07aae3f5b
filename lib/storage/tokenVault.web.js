import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '@/constants/storageKeys';

// A browser has no keychain; this is the origin's local storage.
export const tokenVault = {
  read: () => AsyncStorage.getItem(STORAGE_KEYS.token),
  write: (token) => AsyncStorage.setItem(STORAGE_KEYS.token, token),
  erase: () => AsyncStorage.removeItem(STORAGE_KEYS.token),
};
