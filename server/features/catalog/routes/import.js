import pLimit from 'p-limit';
import * as z from 'zod';
import { clearable, id, line } from '#domain/fields.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { ApiError } from '#server/support/errors.js';
import { optionalText } from '#server/support/schemas.js';
import { readUpload } from '#server/support/uploads.js';
import { importFile } from '../rules/import/importFile.js';
import {
  describeSkip,
  ImportRefusal,
  LIMITS,
} from '../rules/import/problems.js';

const MAX_LISTED_SKIPS = 200;

const counts = z.object({ added: z.int(), matched: z.int() });

const importReport = z.object({
  dryRun: z.boolean(),
  format: z.string(),
  rows: z.int(),
  columns: z.array(z.object({ header: z.string(), field: optionalText })),
  universities: counts,
  professors: counts,
  courses: counts,
  links: counts,
  filledIn: z.int(),
  examples: z.array(z.string()),
  skippedCount: z.int(),
  skipped: z.array(
    z.object({
      sheet: z.string().optional(),
      line: z.int().optional(),
      record: z.int().optional(),
      reason: z.string(),
      value: z.string(),
      message: z.string(),
    })
  ),
});

function rethrow(error) {
  if (!(error instanceof ImportRefusal)) throw error;
  const { reason, message, details } = error;
  const status = reason === 'too_large' ? 413 : 422;
  throw new ApiError(status, `import_${reason}`, message, details);
}

async function importUpload(context, request) {
  const { user, query } = request;
  const bytes = await readUpload(request, LIMITS.fileBytes);
  const report = await importFile(context, bytes, query).catch(rethrow);
  if (!query.dryRun) {
    await audit(context, user, 'catalog.imported', {
      type: 'import',
      name: query.fileName,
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

export function importRoutes(app, context) {
  // One file at a time keeps the process's memory within one reader's limit.
  const inTurn = pLimit(1);

  // Confirming sends the file again, so it is never stored and any process can take it.
  app.post('/admin/imports', {
    config: { access: 'admin' },
    schema: {
      summary: 'Import one roster file, or preview it with dryRun=true',
      consumes: ['multipart/form-data'],
      querystring: z.object({
        fileName: line(1, 255).default('upload'),
        university: clearable(id),
        dryRun: z.stringbool().default(false),
      }),
      response: { 200: importReport },
    },
    handler: (request) => inTurn(() => importUpload(context, request)),
  });
}
