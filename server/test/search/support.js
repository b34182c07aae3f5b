export const searchPath = (q, filters) =>
  `/search?${new URLSearchParams({ q, ...filters })}`;

export const find = async (client, q, filters) =>
  (await client.ok.get(searchPath(q, filters))).items;
