import { createDraftStore } from './draftStore';

export const NEW_THREAD = 'new';

/** Unsent questions to Hakeem by thread. One stays here until it is answered. */
export const [useQuestionDrafts, setQuestionDraft] =
  createDraftStore('questions');
