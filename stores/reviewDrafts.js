import { createDraftStore } from './draftStore';

const [useReviewDrafts, setDraft] = createDraftStore('reviewDrafts');

/** A target has one draft of a new review, and one for each review being edited. */
export const draftKey = (targetId, reviewId = 'new') =>
  `${targetId}/${reviewId}`;

export const readDraft = (key) => useReviewDrafts.getState().drafts[key];

export const useHasDraft = (key) =>
  useReviewDrafts(({ drafts }) => key in drafts);

export function keepDraft(key, values, course) {
  // The form goes on changing its own object.
  const copy = { ...values, ratings: { ...values.ratings } };
  setDraft(key, {
    values: copy,
    course: course && { id: course.id, code: course.code, title: course.title },
  });
}

export const dropDraft = (key) => setDraft(key, null);
