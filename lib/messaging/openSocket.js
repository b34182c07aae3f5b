export const openSocket = (url, token) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
