import { api } from '@/lib/api';

export const searchPeople = (q, cursor) => api.get('/users', { q, cursor });
export const fetchPerson = (id) => api.get(`/users/${id}`);
export const fetchSuggestions = () => api.get('/connections/suggestions');
export const fetchClassmates = (courseId, cursor) =>
  api.get(`/courses/${courseId}/classmates`, { cursor });

export const fetchConnections = (state, cursor) =>
  api.get('/connections', { state, cursor });
export const fetchCounts = () => api.get('/connections/counts');
export const connect = (id) => api.put(`/connections/${id}`);
export const disconnect = (id) => api.delete(`/connections/${id}`);

export const fetchBlocked = (cursor) => api.get('/blocks', { cursor });
export const block = (id) => api.put(`/blocks/${id}`);
export const unblock = (id) => api.delete(`/blocks/${id}`);

export const report = ({ userId, messageId, reason }) =>
  api.post(
    messageId ? `/messages/${messageId}/reports` : `/users/${userId}/reports`,
    { reason }
  );

export const fetchReports = (cursor) =>
  api.get('/admin/user-reports', { cursor });
export const dismissReport = (id) => api.delete(`/admin/user-reports/${id}`);
export const fetchSuspended = (cursor) =>
  api.get('/admin/suspensions', { cursor });
export const suspend = (id) => api.put(`/admin/suspensions/${id}`);
export const restore = (id) => api.delete(`/admin/suspensions/${id}`);
