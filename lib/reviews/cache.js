import { queryClient } from '@/lib/query/client';

export const REVIEW_KEYS = {
  all: ['reviews'],
  pages: ['reviews', 'page'],
  page: (type, id) => ['reviews', 'page', type, id],
  course: (id) => ['reviews', 'course', id],
  compared: (type, id, courseId) => ['reviews', 'compared', type, id, courseId],
  rankings: (type, filters) => ['reviews', 'rankings', type, filters],
  mine: ['reviews', 'mine'],
  suggestions: ['reviews', 'suggestions'],
  saved: ['reviews', 'saved'],
};

/** Everything that shows a rating, and so changes with a review. */
export const RATED_KEYS = [
  REVIEW_KEYS.all,
  ['search'],
  ['catalog'],
  ['tutoring'],
];

const changePages = (queryKey, change) =>
  queryClient.setQueriesData(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map(change) }
  );

/** Changes a review under every sort and filter that has loaded it. */
export const patchReview = (id, changes) =>
  changePages(REVIEW_KEYS.pages, (page) => ({
    ...page,
    items: page.items.map((review) =>
      review.id === id ? { ...review, ...changes } : review
    ),
  }));

export function patchSaved({ type, id, saved }) {
  if (type === 'course') {
    queryClient.setQueryData(
      REVIEW_KEYS.course(id),
      (course) => course && { ...course, saved }
    );
  } else {
    changePages(REVIEW_KEYS.page(type, id), (page) => ({ ...page, saved }));
  }
}
