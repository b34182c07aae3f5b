import { SERVER_ORIGIN } from './origin';

export const API_URL = `${SERVER_ORIGIN}/api`;

/** The server names its own files by path; a phone needs the whole address. */
export const absoluteUrl = (url) =>
  url?.startsWith('/') ? SERVER_ORIGIN + url : url;
