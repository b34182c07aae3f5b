import { describePlace, describeSkip } from './problems.js';

const FORMATS = {
  csv: 'a table',
  xlsx: 'an XLSX workbook',
  banner: 'Banner 9 sections',
  openalex: 'OpenAlex authors',
};
const KINDS = ['universities', 'professors', 'courses', 'links'];

/** An import's report as lines for a terminal, with the counts last. */
export function reportLines(report) {
  const { fileName, format, rows, columns, skipped, filledIn, dryRun } = report;
  const ignored = columns.filter(({ field }) => !field);
  const added = dryRun ? 'to add' : 'added';
  return [
    `${fileName}: read ${rows} ${rows === 1 ? 'row' : 'rows'} as ${FORMATS[format]}`,
    ignored.length > 0 &&
      `  columns not used: ${ignored.map(({ header }) => header).join(', ')}`,
    ...skipped.map((skip) => `  ${describePlace(skip)}: ${describeSkip(skip)}`),
    ...KINDS.filter(
      (kind) => report[kind].added + report[kind].matched > 0
    ).map(
      (kind) =>
        `  ${kind}: ${report[kind].added} ${added}, ${report[kind].matched} matched`
    ),
    filledIn > 0 && `  empty departments and titles filled in: ${filledIn}`,
    `  skipped: ${skipped.length}`,
    dryRun && '  This was a dry run, so nothing was changed.',
  ].filter(Boolean);
}
