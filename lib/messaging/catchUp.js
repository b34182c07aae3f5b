const PAGE = 30;
const LARGEST_PAGE = 200;
const DEEPEST_CATCH_UP = 1000;
const PREFETCHED_THREADS = 8;

const pageSize = (wanted) => Math.min(LARGEST_PAGE, Math.max(PAGE, wanted));

/** Fetches what the socket did not bring. Each call rejects as the API does. */
export function createCatchUp({ api, getState, dispatch }) {
  const turns = new Map();

  // The fetches of one thread, or of the list, never overtake each other.
  function inTurn(key, work) {
    const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
    turns.set(key, turn);
    return turn;
  }

  const fetchMessages = (id, params) =>
    api.get(`/conversations/${id}/messages`, params);

  async function fetchList(params) {
    const before = getState();
    const page = await api.get('/conversations', params);
    dispatch({
      type: 'listFetched',
      page,
      before,
      isFirstPage: !params.cursor,
    });
    return page.items;
  }

  // Reading again all that is held is what brings deletions.
  async function fetchThread(id) {
    const held = getState().threads[id]?.messages ?? [];
    let page = await fetchMessages(id, { limit: pageSize(held.length + 10) });
    const { conversation } = page;
    const firstUnread =
      conversation.unreadCount > 0 ? conversation.readSeq + 1 : Infinity;
    const floor = Math.min(held[0]?.seq ?? Infinity, firstUnread);
    const messages = [...page.items];
    while (
      page.nextCursor &&
      messages.at(-1).seq > floor &&
      messages.length < DEEPEST_CATCH_UP
    ) {
      const before = messages.at(-1).seq;
      page = await fetchMessages(id, {
        before,
        limit: pageSize(before - floor),
      });
      messages.push(...page.items);
    }
    const hasOlder = Boolean(page.nextCursor);
    dispatch({ type: 'threadFetched', conversation, messages, hasOlder });
  }

  function thread(id) {
    dispatch({ type: 'threadWanted', id });
    return inTurn(id, () => fetchThread(id)).catch((error) => {
      if (error.status === 404) dispatch({ type: 'threadMissing', id });
      throw error;
    });
  }

  return {
    thread,

    older: (id) =>
      inTurn(id, async () => {
        const held = getState().threads[id];
        if (!held?.hasOlder) return;
        const before = held.messages[0]?.seq;
        const page = await fetchMessages(id, { before, limit: 2 * PAGE });
        // The thread may have been trimmed meanwhile.
        const now = getState().threads[id];
        if (!now || now.messages[0]?.seq !== before) return;
        const hasOlder = Boolean(page.nextCursor);
        dispatch({ type: 'olderFetched', id, messages: page.items, hasOlder });
      }),

    moreConversations: () =>
      inTurn('list', () => {
        const { nextCursor: cursor } = getState();
        return cursor && fetchList({ cursor, limit: PAGE });
      }),

    /** The list, then each held or recent thread that has changed. */
    async everything(keep) {
      dispatch({ type: 'trimmed', keep });
      const listed = await inTurn('list', () =>
        fetchList({
          limit: pageSize(Object.keys(getState().conversations).length),
        })
      );
      const { threads } = getState();
      const revisions = new Map(listed.map((row) => [row.id, row.revision]));
      const recent = listed.slice(0, PREFETCHED_THREADS).map(({ id }) => id);
      const stale = [...new Set([...Object.keys(threads), ...recent])].filter(
        (id) => !(threads[id]?.revision >= revisions.get(id))
      );
      await Promise.all(stale.map(thread));
    },
  };
}
