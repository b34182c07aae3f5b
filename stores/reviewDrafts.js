import { createAccountStore } from './accountStore';

const useReviewDrafts = createAccountStore(
  'reviewDrafts',
  () => ({ drafts: {} }),
  {
    keepOnExpiry: true,
    hasUnsentWork: ({ drafts }) => Object.keys(drafts).length > 0,
  }
);

/** A target has one draft of a new review, and one for each review being edited. */
export const draftKey = (targetId, reviewId = 'new') =>
  `${targetId}/${reviewId}`;

export const readDraft = (key) => useReviewDrafts.getState().drafts[key];

export const useHasDraft = (key) =>
  useReviewDrafts(({ drafts }) => key in drafts);

export function keepDraft(key, values, course) {
  // The form goes on changing its own object.
  const copy = { ...values, ratings: { ...values.ratings } };
  useReviewDrafts.setState(({ drafts }) => ({
    drafts: { ...drafts, [key]: { values: copy, course } },
  }));
}

export const dropDraft = (key) =>
  useReviewDrafts.setState(({ drafts: { [key]: _dropped, ...drafts } }) => ({
    drafts,
  }));
