import { api } from '@/lib/api';
import { entryPath } from '@/lib/navigation/links';

export const fetchEntry = (type, id, filters) =>
  api.get(entryPath(type, id), filters);
export const fetchReviews = (type, id, params) =>
  api.get(`${entryPath(type, id)}/reviews`, params);
export const fetchRankings = (type, params) =>
  api.get(
    type === 'university' ? '/rankings/universities' : '/rankings/professors',
    params
  );

export const saveReview = (type, id, review) =>
  api.put(`${entryPath(type, id)}/review`, review);
export const deleteReview = (id) => api.delete(`/reviews/${id}`);
export const reportReview = ({ id, reason }) =>
  api.post(`/reviews/${id}/reports`, { reason });
export const setHelpful = ({ id, votedHelpful }) =>
  api[votedHelpful ? 'put' : 'delete'](`/reviews/${id}/helpful`);

export const fetchMyReviews = (cursor) => api.get('/me/reviews', { cursor });
export const fetchSuggestions = (limit) =>
  api.get('/me/review-suggestions', { limit });
export const fetchSaved = (cursor) => api.get('/me/saved', { cursor });
export const setSaved = ({ type, id, saved }) =>
  api[saved ? 'put' : 'delete'](`/me/saved/${type}/${id}`);
