export async function appendFile(form, { uri, name, file }) {
  form.append('file', file ?? (await (await fetch(uri)).blob()), name);
}
