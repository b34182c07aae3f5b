export function appendFile(form, { uri, name, mimeType }) {
  form.append('file', {
    uri,
    name,
    type: mimeType ?? 'application/octet-stream',
  });
}
