import { difference } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { importGraph } from './importGraph';

// One that came with a later screen would be empty as that opens, and would outlast an earlier sign-out.
test('every store that the device keeps, and the outbox, loads with the web app’s first script', async () => {
  const graph = await importGraph(['./index.ts'], ['.web.ts', '.web.tsx', '.ts', '.tsx', '.js']);
  const loaded = new Set(['index.ts']);
  for (const file of loaded) for (const imported of graph[file] ?? []) loaded.add(imported);

  const kept = readdirSync('src/stores')
    .map((name) => `src/stores/${name}`)
    .filter((file) => readFileSync(file, 'utf8').includes('persist('));
  expect(kept).toContain('src/stores/scoreboard.ts');
  expect(difference([...kept, 'src/services/outboxSenders.ts'], [...loaded])).toEqual([]);
  expect(difference(Object.keys(graph), [...loaded])).toContain(
    'src/screens/shell/laterScreens.ts',
  );
});
