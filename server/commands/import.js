import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { importFile } from '#server/features/catalog/rules/import/importFile.js';
import {
  ImportRefusal,
  LIMITS,
} from '#server/features/catalog/rules/import/problems.js';
import { reportLines } from '#server/features/catalog/rules/import/reportText.js';
import { withContext } from '#server/support/commands.js';

// One byte past the limit is enough to refuse a file of any size.
const readCapped = (file) =>
  buffer(createReadStream(file, { end: LIMITS.fileBytes })).catch(
    ({ code }) => {
      throw new ImportRefusal(
        code === 'ENOENT' ? 'missing_file' : 'unreadable_file',
        { value: code }
      );
    }
  );

async function importWithBar(context, file, options) {
  const { SingleBar } = await import('cli-progress');
  const fileName = path.basename(file);
  const bar = new SingleBar({
    format: '{bar} {percentage}% {fileName}',
    clearOnComplete: true,
  });
  bar.start(1, 0, { fileName });
  try {
    return await importFile(context, await readCapped(file), {
      ...options,
      fileName,
      onProgress: (share) => bar.update(share),
    });
  } finally {
    bar.stop();
  }
}

async function importEach(context, files, options) {
  for (const file of files) {
    try {
      const report = await importWithBar(context, file, options);
      console.log(reportLines(report).join('\n'));
    } catch (error) {
      if (!(error instanceof ImportRefusal)) throw error;
      console.error(`upr: ${file} was not imported. ${error.message}`);
      process.exitCode = 1;
    }
  }
}

export default (program) =>
  program
    .command('import')
    .description('add professors, courses or universities from files')
    .argument('<files...>', 'CSV, TSV, XLSX, Banner 9 JSON or OpenAlex authors')
    .option('--university <slug>', 'the university of rows that name none')
    .option('--dry-run', 'report what would be added, and change nothing')
    .action((files, options) =>
      withContext((context) => importEach(context, files, options))
    );
