/** A profile, a list or pages of a list, with one person's `state` changed. */
export function withState(data, id, state) {
  const change = (part) => withState(part, id, state);
  if (data?.pages) return { ...data, pages: data.pages.map(change) };
  if (data?.items) return { ...data, items: data.items.map(change) };
  return data?.id === id ? { ...data, state } : data;
}
