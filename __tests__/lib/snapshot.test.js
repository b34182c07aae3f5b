import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { changesSnapshot, serializeSnapshot } from '@/lib/query/snapshot';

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

test('every change to a list is saved, except a page that would not be kept', async () => {
  const client = new QueryClient();
  const queryKey = ['list'];
  const list = new InfiniteQueryObserver(client, {
    queryKey,
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
  });
  const cache = client.getQueryCache();
  async function isSavedAfter(change) {
    const verdicts = [];
    const stop = cache.subscribe((event) =>
      verdicts.push(changesSnapshot(event))
    );
    await change();
    stop();
    return verdicts.includes(true);
  }
  const data = { pages: [7, 8, 9], pageParams: [1, 2, 3] };

  expect(await isSavedAfter(() => list.refetch())).toBe(true);
  expect(await isSavedAfter(() => list.fetchNextPage())).toBe(true);
  expect(await isSavedAfter(() => list.fetchNextPage())).toBe(false);
  expect(await isSavedAfter(() => client.setQueryData(queryKey, data))).toBe(
    true
  );
  expect(
    await isSavedAfter(() => cache.find({ queryKey }).setState({ data }))
  ).toBe(true);
  expect(await isSavedAfter(() => list.refetch())).toBe(true);
  expect(await isSavedAfter(() => client.clear())).toBe(true);
});
