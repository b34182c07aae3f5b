const MAX_QUERIES = 80;
const MAX_PAGES = 2;
// Android cannot read back a stored value of more than 2 MB.
const MAX_CHARACTERS = 600_000;

function withFirstPages(query) {
  const { data } = query.state;
  if (!data?.pageParams) return query;
  const pages = data.pages.slice(0, MAX_PAGES);
  const pageParams = data.pageParams.slice(0, MAX_PAGES);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

/** Whether an event of the query cache alters what a snapshot holds. */
export function changesSnapshot({ type, action, query }) {
  if (type !== 'updated') return type === 'removed';
  if (action.type !== 'success') return action.type === 'setState';
  const { fetchMeta, data } = query.state;
  const isNextPage = !action.manual && Boolean(fetchMeta?.fetchMore);
  return !isNextPage || data.pages.length <= MAX_PAGES;
}

// What is restored may be out of date, so it is shown and then reloaded.
const asStale = (query) => ({
  ...query,
  state: {
    ...query.state,
    status: 'success',
    error: null,
    isInvalidated: true,
  },
});

/** The cache as JSON of a bounded size: the newest queries that fit. */
export function serializeSnapshot({ clientState, ...envelope }) {
  let room = MAX_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES)
    .map((query) => asStale(withFirstPages(query)))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({
    ...envelope,
    clientState: { mutations: [], queries },
  });
}
