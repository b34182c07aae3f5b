import { MODEL_TIMEOUT } from '@/domain/assistant';
import { SECOND } from '@/domain/time';
import { api } from '@/lib/api';

// The server must give up first, since it is the one that refunds the message.
const PATIENT = { timeout: MODEL_TIMEOUT + 15 * SECOND };

export const fetchAllowance = () => api.get('/ai/allowance');
export const fetchThreads = (cursor) => api.get('/ai/threads', { cursor });
export const fetchThread = (id) => api.get(`/ai/threads/${id}`);
export const tagThread = ({ id, courseId }) =>
  api.patch(`/ai/threads/${id}`, { courseId });
export const deleteThread = (id) => api.delete(`/ai/threads/${id}`);
export const fetchMessages = (id, cursor) =>
  api.get(`/ai/threads/${id}/messages`, { cursor });

const askIn = (id, text) =>
  api.post(`/ai/threads/${id}/messages`, { text }, PATIENT);

/** Without a `threadId` it starts a thread, and leaves none behind if the server refuses. */
export async function askHakeem({ threadId, courseId, text }) {
  if (threadId) return askIn(threadId, text);
  const { id } = await api.post('/ai/threads', { courseId });
  try {
    return await askIn(id, text);
  } catch (error) {
    // With no answer at all, the model may yet be writing one.
    if (error.status) await deleteThread(id).catch(() => {});
    throw error;
  }
}

export const reportAnswer = ({ id, reason }) =>
  api.post(`/ai/messages/${id}/reports`, { reason });
export const fetchReportedAnswers = (cursor) =>
  api.get('/admin/answers', { cursor });
export const markReviewed = (id) => api.put(`/admin/answers/${id}/reviewed`);

export const makePlan = (input) => api.post('/ai/plans', input, PATIENT);
export const fetchPlans = (cursor) => api.get('/ai/plans', { cursor });
export const fetchPlan = (id) => api.get(`/ai/plans/${id}`);
export const savePlan = (id) => api.put(`/ai/plans/${id}/saved`);
export const deletePlan = (id) => api.delete(`/ai/plans/${id}`);
