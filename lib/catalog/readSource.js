const PLACE = /^(.+?), (?:(?:sheet (.+), row|line) (\d+)|record (\d+))$/;

/** Takes apart the `source` that an import stored, which names its place in English. */
export function readSource(source) {
  const [, file = source, sheet, line, record] = PLACE.exec(source) ?? [];
  return { file, sheet, line, record };
}
