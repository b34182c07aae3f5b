import { appendFile } from './appendFile';
import { http } from './http';

/** Each call resolves to the answer's body, or rejects with an `ApiError`. */
export const api = {
  get: (path, params, config) => http.get(path, { params, ...config }),
  post: (path, body = {}, config) => http.post(path, body, config),
  put: (path, body = {}, config) => http.put(path, body, config),
  patch: (path, body, config) => http.patch(path, body, config),
  delete: (path, config) => http.delete(path, config),

  /** Sends `fields`, then `file` (`{ uri, name, mimeType }`, as pickers give it). */
  async upload(path, { file, fields = {}, onProgress, ...config }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value != null) form.append(name, String(value));
    }
    await appendFile(form, file);
    return http.post(path, form, {
      timeout: 0,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      ...config,
    });
  },
};
