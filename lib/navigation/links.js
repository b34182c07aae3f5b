const FOLDERS = {
  professor: 'professors',
  university: 'universities',
  course: 'courses',
  tutor: 'tutors',
};

/** The app and the API name an entry by the same path. */
export const entryPath = (type, id) =>
  `/${FOLDERS[type]}/${encodeURIComponent(id)}`;

/** `path` with those of `params` that have a value. */
export function withParams(path, params) {
  const query = Object.entries(params)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}

export const pageHref = (type, id, params = {}) =>
  withParams(entryPath(type, id), params);

export const formHref = (type, id, params = {}) =>
  withParams(`${entryPath(type, id)}/review`, params);

export const compareHref = (type, ids, courseId) =>
  withParams('/compare', { type, ids: ids.join(','), courseId });
