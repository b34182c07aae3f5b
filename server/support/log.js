import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 8 * 2 ** 20;

// A driver's error carries the row's values, which could tie an account to a review.
const withoutValues = ({ name, code, stack }) => ({ name, code, stack });

// Written in the background: a slow or full log must not hold up or end the server.
const standardError = pino
  .destination({ dest: 2, sync: false, maxLength: MAX_UNWRITTEN_BYTES })
  .on('error', () => {});

export const createLog = (level = 'info') =>
  pino(
    { level, base: { pid: process.pid }, serializers: { err: withoutValues } },
    standardError
  );
