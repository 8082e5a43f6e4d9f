/** Reads the captures of people who hit nothing. */
import { partition } from 'es-toolkit';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Vector } from './body';
import { readPoseFile, type Recording } from './motionCapture';

/** Every third person is never trained on, so that the shipped model can be measured on them. */
export function readEveryday(folder: string): Record<'training' | 'leftOut', Recording<Vector>[]> {
  const names = readdirSync(join(folder, 'everyday')).sort();
  const [leftOut, training] = partition(names, (name) => names.indexOf(name) % 3 === 2).map(
    (some) =>
      some.flatMap((name) => readPoseFile<Vector>(join(folder, 'everyday', name)).recordings),
  );
  return { training, leftOut };
}
