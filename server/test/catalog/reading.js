import { createCollector } from '#server/features/catalog/rules/import/collector.js';
import { readFile } from '#server/features/catalog/rules/import/readers/index.js';

export const options = {
  university: 'zu',
  knownUniversities: [
    { id: 'zu', name: 'Zayed University', nameAr: 'جامعة زايد', aliases: [] },
    { id: 'ajman', name: 'Ajman University', aliases: [] },
  ],
};

/** What a file says, as "Name|Department|codes" and "CODE|Title", with its skips. */
export async function read(bytes) {
  const collector = createCollector(options);
  await readFile(Buffer.from(bytes), collector);
  const { rosters, skipped } = collector.finish();
  const lines = rosters.flatMap((roster) => [
    ...roster
      .names()
      .flatMap(({ name, mentions }) =>
        mentions.map(({ department, rows }) =>
          [name, department, rows.map(([, key]) => key)].join('|')
        )
      ),
    ...roster.courses().map(({ code, title }) => `${code}|${title}`),
  ]);
  return [...lines, ...skipped.map(({ line, reason }) => `${line}:${reason}`)];
}
