import { STORAGE_KEYS } from '@/constants/storageKeys';
import { useOutbox } from './chat';
import { adoptSavedState } from './savedStore';
import { useSession } from './session';

// Each tab loads its own lists, and sends its own messages.
const isPerTab = (key) =>
  key.startsWith(STORAGE_KEYS.sessionData) ||
  key === useOutbox.persist.getOptions().name;

function follow({ key, newValue }) {
  if (!key?.startsWith(STORAGE_KEYS.stores) || isPerTab(key)) return;
  const saved = JSON.parse(newValue);
  const isOtherSession =
    key === STORAGE_KEYS.session &&
    saved?.state.sessionId !== useSession.getState().sessionId;
  if (isOtherSession) window.location.reload();
  else adoptSavedState(key, saved);
}

/**
 * A browser's tabs share one storage, so each takes over the drafts and settings
 * that another saves, and starts anew when another signs in or out.
 */
export function followOtherTabs() {
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
