import { api } from '@/lib/api';
import { entryPath } from '@/lib/reviews/links';

const LARGEST_PAGE = 200;

export const fetchProfessors = (filter, cursor) =>
  api.get('/professors', { ...filter, cursor, limit: 50 });

export const fetchDepartments = (universityId) =>
  api.get(`${entryPath('university', universityId)}/departments`, {
    limit: LARGEST_PAGE,
  });

export const sendCorrection = (correction) =>
  api.post('/corrections', correction);
