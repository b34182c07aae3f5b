// The API's own server serves the web app, and answers no other origin.
export const SERVER_ORIGIN = window.location.origin;
