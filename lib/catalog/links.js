import { withParams } from '@/lib/navigation/links';

/** Where a moderator edits an entry or, without an id, adds one. */
export const editHref = (type, id) =>
  withParams('/admin/catalog/edit', { type, id });

export const importHref = (university) =>
  withParams('/admin/import', { university });
