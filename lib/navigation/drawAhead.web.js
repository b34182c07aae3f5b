import { router } from 'expo-router';

/** Builds the screen at `href` unseen. It replaces the last one built for that route. */
export const drawAhead = (href) => router.prefetch(href);
