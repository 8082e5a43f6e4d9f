/** Reads the captures of people who hit nothing. */
import { partition } from 'es-toolkit';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Vector } from './body';
import { readPoseFile, type Recording } from './motionCapture';

type Part = 'training' | 'tuning' | 'leftOut';

/** Every third person is left out, to measure the shipped model. Of the others' recordings, every fourth is for tuning. */
export function readEveryday(folder: string): Record<Part, Recording<Vector>[]> {
  const people = readdirSync(join(folder, 'everyday'))
    .sort()
    .map((name) => readPoseFile<Vector>(join(folder, 'everyday', name)).recordings);
  const [leftOut, others] = partition(people, (_, index) => index % 3 === 2);
  const [tuning, training] = partition(others.flat(), (_, index) => index % 4 === 0);
  return { training, tuning, leftOut: leftOut.flat() };
}
