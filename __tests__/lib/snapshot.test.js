import { serializeSnapshot } from '@/lib/query/snapshot';

const query = (name, dataUpdatedAt, data) => ({
  queryKey: [name],
  state: { data, dataUpdatedAt },
});
const saved = (queries) =>
  JSON.parse(serializeSnapshot({ clientState: { queries } })).clientState
    .queries;

test('the newest queries are saved, however many there are', () => {
  const kept = saved(
    Array.from({ length: 500 }, (_, time) => query(time, time, 'page'))
  );
  expect(kept).toHaveLength(80);
  expect(kept[0].queryKey).toEqual([499]);
});

test('a huge query does not push out the others', () => {
  const kept = saved([
    query('huge', 2, 'x'.repeat(1_000_000)),
    query('small', 1, 'x'),
  ]);
  expect(kept.map(({ queryKey }) => queryKey)).toEqual([['small']]);
});

test('a long list keeps its first pages', () => {
  const [{ state }] = saved([
    query('list', 1, { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] }),
  ]);
  expect(state.data).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
});
