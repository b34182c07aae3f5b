const hasCode = (pattern) => (error) => pattern.test(error?.code ?? '');

export const isDeadlock = hasCode(/^40(P01|001)$/);

export const isDuplicate = hasCode(
  /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/
);

export const isMissingReference = hasCode(
  /^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/
);

export const isDiskFull = hasCode(
  /^(ENOSPC|EDQUOT|EFBIG|53100|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE))$/
);

const isRefused = hasCode(
  /^(ECONN\w+|EPIPE|ETIMEDOUT|08\w{3}|57P0\d|53300|SQLITE_BUSY\w*)$/
);

// pg gives these no code.
const LOST_CONNECTION =
  /^Connection terminated|is not queryable|timeout exceeded when trying to connect/;

export const isUnavailable = (error) =>
  isRefused(error) || LOST_CONNECTION.test(error?.message);
