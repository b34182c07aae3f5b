const { protocol, hostname, origin } = window.location;

// A web build is served by the API's own server; only Metro's is not.
export const SERVER_ORIGIN = __DEV__ ? `${protocol}//${hostname}:3000` : origin;
