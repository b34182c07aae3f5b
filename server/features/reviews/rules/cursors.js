import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { fieldError } from '#server/support/errors.js';
import { newToken } from '#server/support/ids.js';
import { keepFact } from '#server/support/installation.js';

// A review's place in a list is its exact time, which could name its author.
// So cursors are encrypted, under a key that every process shares.

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const loadCursorKey = async (db) =>
  Buffer.from(await keepFact(db, 'reviewCursorKey', newToken()), 'base64url');

/** The keys of a cursor that holds `position`, and opens only for the same `list`. */
export function sealCursor({ reviewCursorKey }, list, position) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, reviewCursorKey, nonce).setAAD(
    Buffer.from(list)
  );
  const parts = [
    nonce,
    cipher.update(JSON.stringify(position)),
    cipher.final(),
    cipher.getAuthTag(),
  ];
  return [Buffer.concat(parts).toString('base64url')];
}

export function openCursor({ reviewCursorKey }, list, cursor) {
  if (!cursor) return undefined;
  try {
    const sealed = Buffer.from(cursor[0], 'base64url');
    const decipher = createDecipheriv(
      CIPHER,
      reviewCursorKey,
      sealed.subarray(0, NONCE_BYTES),
      {
        authTagLength: TAG_BYTES,
      }
    );
    decipher.setAAD(Buffer.from(list)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const position = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return JSON.parse(position);
  } catch {
    throw fieldError(
      400,
      'cursor',
      'invalid_input',
      'This cursor is not from this list.'
    );
  }
}
