import { parentOf } from '@/lib/navigation/parentOf';

test.each([
  ['professors/[id]/review', '/professors/a%20b'],
  ['universities/[id]/courses', '/universities/a%20b'],
  ['professors/[id]/index', '/explore'],
  ['professors/new', '/explore'],
  ['admin/catalog/edit', '/admin/catalog'],
  ['admin/catalog/index', '/admin'],
  ['admin/log', '/admin'],
  ['admin/index', '/profile'],
  ['me/tutoring/slot', '/me/tutoring'],
  ['me/tutoring/index', '/profile'],
  ['me/password', '/me/settings'],
  ['plans/[id]', '/hakeem'],
  ['bookings/new', '/tutors'],
  ['conversations/[id]', '/messages'],
  ['people/[id]', '/messages/people'],
  ['[...unknown]', '/explore'],
])('back from %s leads to %s', (name, parent) => {
  expect(parentOf({ name, params: { id: 'a b' } })).toBe(parent);
});
