import * as SecureStore from 'expo-secure-store';
import { STORAGE_KEYS } from '@/constants/storageKeys';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(STORAGE_KEYS.token),
  write: (token) => SecureStore.setItemAsync(STORAGE_KEYS.token, token),
  erase: () => SecureStore.deleteItemAsync(STORAGE_KEYS.token),
};
