import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './run.js';

const GLYPH_MAP = path.join(
  ROOT,
  'node_modules/@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json'
);
const QUOTED_NAME = /(?<=['"])[a-z\d-]+(?=['"])/g;

const readText = (file) => readFile(file, 'utf8');
const isScript = (file) => file.endsWith('.js');

/**
 * Cuts the web build's icon font, a sixth of the first load, down to the icons
 * whose names are quoted somewhere in `sourceFiles`.
 */
export async function trimIconFont(sourceFiles, builtFiles) {
  const glyphs = new Map(Object.entries(JSON.parse(await readText(GLYPH_MAP))));
  const sources = await Promise.all(sourceFiles.filter(isScript).map(readText));
  const names = [...new Set(sources.join().match(QUOTED_NAME))].filter((name) =>
    glyphs.has(name)
  );

  const font = builtFiles.find((file) => /MaterialIcons\.\w+\.ttf$/.test(file));
  const trimmed = await subsetFont(
    await readFile(font),
    String.fromCodePoint(...names.map((name) => glyphs.get(name)))
  );

  // Browsers keep a hashed file for good, so other glyphs need another name.
  const name = `MaterialIcons.${createHash('md5').update(trimmed).digest('hex')}.ttf`;
  await rm(font);
  await writeFile(path.join(path.dirname(font), name), trimmed);
  for (const bundle of builtFiles.filter(isScript)) {
    await writeFile(
      bundle,
      (await readText(bundle)).replaceAll(path.basename(font), name)
    );
  }
}
