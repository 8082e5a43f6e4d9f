import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { importGraph } from './importGraph';

const FOLDERS = ['core', 'server', 'src', 'dev', 'test', 'bench', 'scripts'];

function cyclesIn(importsOf: Record<string, string[]>) {
  const cycles: string[] = [];
  const checked = new Set<string>();
  function visit(file: string, path: string[]) {
    if (path.includes(file)) cycles.push([...path.slice(path.indexOf(file)), file].join(' → '));
    if (checked.has(file)) return;
    checked.add(file);
    for (const imported of importsOf[file] ?? []) visit(imported, [...path, file]);
  }
  for (const file of Object.keys(importsOf)) visit(file, []);
  return cycles;
}

test('a cycle is found, and a shared import is none', () => {
  expect(cyclesIn({ a: ['b', 'd'], b: ['c', 'd'], c: ['b'] })).toEqual(['b → c → b']);
});

test('no files import each other in a circle, types aside', async () => {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.d)\.tsx?$/.test(name))
      .map((name) => `./${folder}/${name}`),
  );
  // An `import()` runs once its file has loaded, so it can't find that file half made.
  const graph = await importGraph(files, ['.ts', '.tsx', '.ios.tsx', '.js']);
  expect(graph['server/http/route.ts']).toContain('core/api/errors.ts');
  expect(cyclesIn(graph)).toEqual([]);
});
