import { createAccountStore } from './accountStore';

const isWork = (draft) => typeof draft !== 'string' || draft.trim() !== '';

/**
 * Unsent work by key, as `{ drafts }`. It waits for the same account when the
 * session expires. `setDraft(key, draft)` removes a draft that is empty.
 */
export function createDraftStore(name) {
  const store = createAccountStore(name, () => ({ drafts: {} }), {
    keepOnExpiry: true,
    hasUnsentWork: ({ drafts }) => Object.values(drafts).some(isWork),
  });
  const setDraft = (key, draft) =>
    store.setState(({ drafts: { [key]: _replaced, ...others } }) => ({
      drafts: draft ? { ...others, [key]: draft } : others,
    }));
  return [store, setDraft];
}
