/** Cuts out of each catalogue the texts of the page's first scripts. The rest come with the later screens. */
import { LANGUAGES, type Catalogue, type Language } from '@core/language';
import { pickBy, without } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

export function readAppCatalogue(language: Language): Catalogue {
  return JSON.parse(readFileSync(`core/language/catalogues/app.${language}.json`, 'utf8'));
}

function stringsIn(file: string): string[] {
  const found: string[] = [];
  function visit(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) found.push(node.text);
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return found;
}

/** Writes a file for each language, and returns the tags that name them to the app. */
export function writeFirstTexts(folder: string, page: string): string[] {
  const scripts = page.match(/(?<=<script src=")[^"]+/g)!;
  const used = new Set(scripts.flatMap((script) => stringsIn(join(folder, script))));
  return without(LANGUAGES, 'en').map((language) => {
    const texts = JSON.stringify(pickBy(readAppCatalogue(language), (_, text) => used.has(text)));
    const file = `/_expo/static/${language}-${createHash('md5').update(texts).digest('hex')}.json`;
    writeFileSync(join(folder, file), texts);
    return `<meta name="first-texts-${language}" content="${file}">`;
  });
}
