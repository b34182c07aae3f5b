import { queryClient } from '@/lib/query/client';

export const REVIEW_KEYS = {
  all: ['reviews'],
  pages: ['reviews', 'page'],
  page: (type, id) => ['reviews', 'page', type, id],
  courses: ['reviews', 'course'],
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
  ['universities'],
  ['tutoring'],
];

// A plain write would make an outdated page count as fresh, so its age is kept.
function changeLoaded(queryKey, change) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.data) query.setState({ data: change(query.state.data) });
  }
}

const changePages = (change) =>
  changeLoaded(REVIEW_KEYS.pages, (data) => ({
    ...data,
    pages: data.pages.map(change),
  }));

/** Changes a review under every sort and filter that has loaded it. */
export const patchReview = (id, changes) =>
  changePages((page) => ({
    ...page,
    items: page.items.map((review) =>
      review.id === id ? { ...review, ...changes } : review
    ),
  }));

// By the entry's own id, since a link to a merged entry is cached under the old one.
export function patchSaved({ id, saved }) {
  const change = (entry) => (entry.id === id ? { ...entry, saved } : entry);
  changeLoaded(REVIEW_KEYS.courses, change);
  changePages(change);
}
