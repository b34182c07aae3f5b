import { createAccountStore } from './accountStore';

/** Unsent questions to Hakeem by thread. One stays here until it is answered. */
export const useQuestionDrafts = createAccountStore(
  'questions',
  () => ({ drafts: {} }),
  {
    keepOnExpiry: true,
    hasUnsentWork: ({ drafts }) => Object.keys(drafts).length > 0,
  }
);

export const NEW_THREAD = 'new';

export const setQuestionDraft = (threadId, text) =>
  useQuestionDrafts.setState(({ drafts }) => {
    const others = Object.entries(drafts).filter(([id]) => id !== threadId);
    return {
      drafts: Object.fromEntries(text ? [...others, [threadId, text]] : others),
    };
  });
