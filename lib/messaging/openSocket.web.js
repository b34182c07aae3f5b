// A browser's socket can set no header but its subprotocols.
export const openSocket = (url, token) => new WebSocket(url, ['bearer', token]);
