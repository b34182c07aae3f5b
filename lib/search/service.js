import { api } from '@/lib/api';

export const fetchMatches = (params) => api.get('/search', params);
export const fetchSimilarProfessors = (params) =>
  api.get('/professors/similar', params);
export const addProfessor = (professor) => api.post('/professors', professor);

export const fetchMyCourses = () => api.get('/me/courses');
