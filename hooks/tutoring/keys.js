export const TUTORING_KEY = ['tutoring'];

/** All that a booking changes: tutors' pages are cached with their reviews. */
export const BOOKED_KEYS = [TUTORING_KEY, ['reviews', 'page', 'tutor']];
