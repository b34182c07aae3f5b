import { api } from '@/lib/api';

export const fetchTutors = (filters, cursor) =>
  api.get('/tutors', { ...filters, cursor });

export const fetchOwnTutoring = () => api.get('/me/tutoring');
export const saveOffer = (offer) => api.put('/me/tutoring', offer);
export const addSlot = (slot) => api.post('/slots', slot);
export const removeSlot = (id) => api.delete(`/slots/${id}`);

export const fetchBookings = (filters, cursor) =>
  api.get('/bookings', { ...filters, cursor });
export const fetchBookingCounts = () => api.get('/bookings/counts');
export const fetchBooking = (id) => api.get(`/bookings/${id}`);
export const requestBooking = (request) => api.post('/bookings', request);
/** `action` is accept, decline, cancel or review. */
export const actOnBooking = ({ id, action, ...body }) =>
  api.post(`/bookings/${id}/${action}`, body);

export const fetchApplications = (status, cursor) =>
  api.get('/admin/tutors', { status, cursor });
export const ruleOnTutor = ({ id, status }) =>
  api.put(`/admin/tutors/${id}`, { status });
