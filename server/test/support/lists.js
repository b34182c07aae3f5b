/** The ids of an array's or a page's items. */
export const idsOf = (list) => (list.items ?? list).map(({ id }) => id);

/** Every item of a list, read `limit` at a time. */
export async function readAll(client, path, limit = 200) {
  const url = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
  let page = await client.ok.get(url);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await client.ok.get(`${url}&cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}
