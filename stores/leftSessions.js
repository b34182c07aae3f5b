import { STORAGE_KEYS } from '@/constants/storageKeys';
import { createSavedStore } from './savedStore';

/**
 * Sessions that this device has left and the server has yet to end. An id can end
 * its session, but neither names nor opens the account, so it may stay on disk.
 */
export const useLeftSessions = createSavedStore(
  STORAGE_KEYS.leftSessions,
  () => ({ ids: [] })
);

export const addLeftSession = (id) =>
  useLeftSessions.setState(({ ids }) => ({ ids: [...ids, id] }));

export const forgetLeftSession = (id) =>
  useLeftSessions.setState(({ ids }) => ({
    ids: ids.filter((other) => other !== id),
  }));
