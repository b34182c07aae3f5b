import { audit } from '#server/features/moderation/rules/audit.js';
import { ApiError } from '#server/support/errors.js';
import { importFile } from './importFile.js';
import { describeSkip, ImportRefusal } from './problems.js';

const MAX_LISTED_SKIPS = 200;

function rethrow(error) {
  if (!(error instanceof ImportRefusal)) throw error;
  const { reason, message, details } = error;
  const status = reason === 'too_large' ? 413 : 422;
  throw new ApiError(status, `import_${reason}`, message, details);
}

/** A moderator's import: it goes into the log, and its report lists the first skips. */
export async function importUpload(context, moderator, bytes, options) {
  const report = await importFile(context, bytes, options).catch(rethrow);
  if (!options.dryRun) {
    await audit(context, moderator, 'catalog.imported', {
      type: 'import',
      name: options.fileName,
      universities: report.universities.added,
      professors: report.professors.added,
      courses: report.courses.added,
    });
  }
  return {
    ...report,
    skippedCount: report.skipped.length,
    skipped: report.skipped
      .slice(0, MAX_LISTED_SKIPS)
      .map((skip) => ({ ...skip, message: describeSkip(skip) })),
  };
}
