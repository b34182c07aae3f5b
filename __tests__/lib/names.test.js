import { entryName } from '@/lib/catalog/names';

test('a course without a title is named by its code once', () => {
  expect(entryName({ code: 'MTH 103', title: 'MTH 103' })).toBe('MTH 103');
  expect(entryName({ code: 'MTH 103', title: 'Calculus I' })).toBe(
    'MTH 103 · Calculus I'
  );
  expect(entryName({ name: 'Omar Veltri' })).toBe('Omar Veltri');
});
