import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Alert } from 'react-native';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { queryClient } from '@/lib/query/client';
import { tokenVault } from '@/lib/storage/tokenVault';
import { eraseSavedStores } from '@/stores/savedStore';
import { expectNoStrayText } from './strayText';

beforeEach(async () => {
  jest.spyOn(Alert, 'alert').mockReset();
  onlineManager.setOnline(true);
  eraseSavedStores(STORAGE_KEYS.stores);
  queryClient.clear();
  await tokenVault.erase();
  await AsyncStorage.clear();
});

afterEach(expectNoStrayText);
