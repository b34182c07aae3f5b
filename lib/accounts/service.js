import { api } from '@/lib/api';

export const fetchMeta = () => api.get('/meta');

export const signIn = (credentials) => api.post('/auth/signin', credentials);
export const signUp = (account) => api.post('/auth/signup', account);
export const revokeToken = (token) => api.post('/auth/signout', {}, { token });
export const revokeSession = (id) => api.delete(`/auth/sessions/${id}`);
export const requestResetCode = (address) =>
  api.post('/auth/reset-code', address);
export const resetPassword = (reset) => api.post('/auth/reset-password', reset);

export const fetchMe = () => api.get('/me');
export const updateProfile = (changes) => api.patch('/me', changes);
export const uploadAvatar = (file) => api.upload('/me/avatar', { file });
export const removeAvatar = () => api.delete('/me/avatar');
export const changePassword = (passwords) => api.put('/me/password', passwords);
export const requestVerificationCode = (address) =>
  api.post('/me/verification-code', address);
export const confirmVerification = (code) => api.post('/me/verification', code);
export const fetchOwnData = () => api.get('/me/export');
export const deleteAccount = (data) => api.delete('/me', { data });
