import pino from 'pino';

// A driver's error carries the row's values, which could tie an account to a review.
const withoutValues = ({ name, code, stack }) => ({ name, code, stack });

export const createLog = (level = 'info') =>
  pino(
    { level, base: { pid: process.pid }, serializers: { err: withoutValues } },
    process.stderr
  );
