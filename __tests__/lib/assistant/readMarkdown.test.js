import { readMarkdown } from '@/lib/assistant/readMarkdown';

const spansOf = (text) =>
  readMarkdown(text).tokens[0].tokens.map((span) => [span.type, span.text]);

test.each(['2*3*4 = 24', 'x**2 + y**2', '(a+b)*c*(d)'])(
  'the stars of %s stay',
  (formula) => expect(spansOf(formula)).toEqual([['text', formula]])
);

test('emphasis still works, also after an Arabic prefix', () => {
  expect(spansOf('A **rule**')).toContainEqual(['strong', 'rule']);
  expect(spansOf('و**القاعدة**')).toContainEqual(['strong', 'القاعدة']);
});

test.each([
  ['**Recursion** هي دالة تستدعي نفسها', 'rtl'],
  ['مشتقة is the Arabic word for a derivative', 'ltr'],
  ['42', 'ltr'],
])('%s reads %s', (text, direction) =>
  expect(readMarkdown(text).direction).toBe(direction)
);

test('in Arabic, formulas are marked left to right and plain numbers are not', () => {
  expect(spansOf('المشتقة -1/x في الفصول 1، 2')).toEqual([
    ['text', 'المشتقة \u200E-1/x في الفصول 1، 2'],
  ]);
});
