export const idsOf = ({ items }) => items.map(({ id }) => id);
export const namesOf = ({ items }) => items.map((one) => one.displayName);

export const signUpMany = (server, count, profile) =>
  Promise.all(Array.from({ length: count }, () => server.signUp(profile)));

export const search = (user, q) =>
  user.ok.get(`/users?q=${encodeURIComponent(q)}`);

/** Every item of a list, read in small pages. `path` has a query already. */
export async function readAll(user, path, limit = 2) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.ok.get(`${path}&limit=${limit}${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  }
  return { items };
}
