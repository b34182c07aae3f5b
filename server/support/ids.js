import { hash, randomBytes } from 'node:crypto';

/** Random, so an id tells nothing of when or by whom a row was made. */
export const newId = () => randomBytes(10).toString('hex');

// base64url is also a legal WebSocket subprotocol.
export const newToken = () => randomBytes(32).toString('base64url');

export const digest = (secret) => hash('sha256', secret, 'base64url');
