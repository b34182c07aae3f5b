import { MINUTE } from '@/domain/time';
import { api } from '@/lib/api';

export const fetchCourseRecordings = (courseId, cursor) =>
  api.get(`/courses/${courseId}/recordings`, { cursor });
export const fetchAllRecordings = (cursor) =>
  api.get('/recordings', { cursor });
export const fetchRecording = (id) => api.get(`/recordings/${id}`);
export const fetchPlayback = (id) => api.get(`/recordings/${id}/play`);
export const saveProgress = (id, positionSec) =>
  api.put(`/recordings/${id}/progress`, { positionSec });
export const deleteRecording = (id) => api.delete(`/recordings/${id}`);

/** Uploads `file`, or without one links the `videoPath` among the fields. */
export const addRecording = ({ file, onProgress, signal, ...fields }) =>
  file
    ? api.upload('/recordings', { file, fields, onProgress, signal })
    : api.post('/recordings/link', fields, { signal, timeout: MINUTE });
