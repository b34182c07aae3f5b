import NetInfo from '@react-native-community/netinfo';
import { create } from 'axios';
import { SECOND } from '@/domain/time';
import { endSession, useSession } from '@/stores/session';
import { ApiError } from './ApiError';
import { noteServerDate } from './clock';
import { API_URL } from './urls';

// Only XHR reports upload progress and sends a phone's files by their URI.
export const http = create({
  baseURL: API_URL,
  adapter: 'xhr',
  timeout: 15 * SECOND,
});

http.interceptors.request.use((request) => {
  request.token ??= useSession.getState().token;
  if (request.token) request.headers.Authorization = `Bearer ${request.token}`;
  return request;
});

http.interceptors.response.use(
  (response) => {
    noteServerDate(response.headers.date);
    return response.data;
  },
  (failure) => {
    const error = new ApiError(failure);
    const { token } = useSession.getState();
    // A late refusal of an earlier session must not end the present one.
    if (error.status === 401 && token && failure.config.token === token) {
      endSession({ expired: true });
    }
    if (error.code === 'network') NetInfo.refresh();
    throw error;
  }
);
