import { HOME } from '@/constants/navigation';

// The first pattern that matches a route's name gives its parent.
const PARENTS = [
  [/^(professors|universities)\/\[id\]\/(?!index$).+/, '/$1/[id]'],
  [/^(admin\/\w+|me\/tutoring)\/(?!index$).+/, '/$1'],
  [/^admin\/(?!index$).+/, '/admin'],
  [/^me\/(password|verify|delete)$/, '/me/settings'],
  [/^(me\/.+|admin\/index|paywall)$/, '/profile'],
  [/^(threads|plans)\/.+/, '/hakeem'],
  [/^(tutors|bookings)\/.+/, '/tutors'],
  [/^conversations\/.+/, '/messages'],
  [/^people\/.+/, '/messages/people'],
];

/** The page that usually leads to a route, for going back after a reload or from a link. */
export function parentOf({ name, params }) {
  const rule = PARENTS.find(([pattern]) => pattern.test(name));
  if (!rule) return HOME;
  return name.replace(...rule).replace('[id]', encodeURIComponent(params?.id));
}
