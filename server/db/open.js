import path from 'node:path';
import { OperatorError } from '#server/support/errors.js';

/**
 * Gives `{ db, bulk, lendTurn, openChannel }`. Nothing above this folder knows which
 * kind it is. A thread that opens the database too must write inside `lendTurn(work)`.
 */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  try {
    if (databaseUrl?.startsWith('postgres')) {
      const { openPostgres } = await import('./postgres.js');
      return await openPostgres(databaseUrl, log);
    }
    const { openSqlite } = await import('./sqlite.js');
    return openSqlite(databaseUrl ?? path.join(dataDir, 'upr.sqlite'));
  } catch (error) {
    const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(
      `Cannot open the database ${where}: ${error.message || error.code}.`
    );
  }
}
