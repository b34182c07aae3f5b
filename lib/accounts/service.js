import { api } from '@/lib/api';

export const fetchMeta = () => api.get('/meta');
export const fetchMe = () => api.get('/me');
export const signIn = (credentials) => api.post('/auth/signin', credentials);
export const signUp = (account) => api.post('/auth/signup', account);
export const updateProfile = (changes) => api.patch('/me', changes);
