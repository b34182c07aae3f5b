import { api } from '@/lib/api';

export const fetchReportedReviews = (cursor) =>
  api.get('/admin/reviews', { cursor });

/** Sends the editions that were on screen, so that an unread text is never approved. */
export const sendRuling = ({ decision, cases }) =>
  api.post('/admin/review-rulings', {
    decision,
    ids: cases.map(({ id }) => id),
    editions: Object.fromEntries(cases.map(({ id, edition }) => [id, edition])),
  });

export const undoRuling = (id) => api.delete(`/admin/review-rulings/${id}`);

export const fetchBars = (cursor) => api.get('/admin/review-bars', { cursor });

export const setBar = ({ reviewId, barred }) =>
  api[barred ? 'put' : 'delete'](`/admin/reviews/${reviewId}/bar`);

export const fetchAuditLog = (cursor) => api.get('/admin/log', { cursor });
