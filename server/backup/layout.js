import path from 'node:path';

export const FORMAT = 1;

export const pathsIn = (folder) => ({
  manifest: path.join(folder, 'backup.json'),
  tables: path.join(folder, 'tables'),
  media: path.join(folder, 'media'),
});

export function summarize({ tables, media }) {
  const rows = Object.values(tables).reduce((sum, count) => sum + count, 0);
  return `${rows.toLocaleString('en')} rows and ${Object.keys(media).length.toLocaleString('en')} media files`;
}
