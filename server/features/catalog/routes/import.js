import pLimit from 'p-limit';
import * as z from 'zod';
import { clearable, id, line } from '#domain/fields.js';
import { readUpload } from '#server/support/uploads.js';
import { importReport } from '../responses.js';
import { importUpload } from '../rules/import/importUpload.js';
import { LIMITS } from '../rules/import/problems.js';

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
    handler: (request) =>
      inTurn(async () => {
        const bytes = await readUpload(request, LIMITS.fileBytes);
        return importUpload(context, request.user, bytes, request.query);
      }),
  });
}
