import { STORAGE_KEYS } from '@/constants/storageKeys';
import { savedState } from '@/lib/storage/savedState';
import { createSavedStore } from './savedStore';

/**
 * A saved zustand store that belongs to the signed-in account, and that signing
 * out erases. With `keepOnExpiry` it outlives an expired session, until another
 * account signs in; if `hasUnsentWork(state)` is then true, signing out asks first.
 */
export function createAccountStore(
  name,
  initialize,
  { keepOnExpiry = false, hasUnsentWork } = {}
) {
  const prefix = keepOnExpiry
    ? STORAGE_KEYS.keptData
    : STORAGE_KEYS.sessionData;
  return createSavedStore(prefix + name, initialize, (state) => ({
    ...state,
    holdsUnsentWork: hasUnsentWork?.(state),
  }));
}

export const accountHasUnsentWork = () =>
  savedState
    .keysUnder(STORAGE_KEYS.keptData)
    .some((key) => savedState.getItem(key).state.holdsUnsentWork);
