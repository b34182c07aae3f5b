export const namesOf = ({ items }) => items.map((one) => one.displayName);

export const search = (user, q) =>
  user.ok.get(`/users?q=${encodeURIComponent(q)}`);
