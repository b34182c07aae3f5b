import { api } from '@/lib/api';

export const savePushToken = (token) => api.put('/me/push-token', { token });
