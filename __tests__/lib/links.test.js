import { readLinks } from '@/lib/messaging/links';

const LINK = 'upr://professors/p1';

test.each([
  [LINK, ''],
  [`Take her: ${LINK}`, 'Take her:'],
  [`Is ${LINK} any good?`, `Is ${LINK} any good?`],
])('a card leaves no hole in the sentence: %s', (text, shown) => {
  const { page, parts } = readLinks(text);
  expect(page).toEqual({ kind: 'professors', id: 'p1' });
  expect(parts.map((part) => part.text).join('')).toBe(shown);
});
