import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '@/lib/query/connectivity';

export const useOnline = () =>
  useSyncExternalStore(onConnectivityChange, isOnline);
