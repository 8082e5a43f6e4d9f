import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** The folder that holds mocap/: the one named on the command line, or its strokes/. */
export function dataFolder(named: string | undefined): string {
  const candidates = named ? [named, join(named, 'strokes')] : [];
  const folder = candidates.find((candidate) => existsSync(join(candidate, 'mocap')));
  if (folder) return folder;
  console.error('Name the folder that holds mocap/. docs/rules/mirror-accuracy.md describes it.');
  process.exit(1);
}
