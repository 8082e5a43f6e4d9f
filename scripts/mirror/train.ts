/** `npm run train:mirror -- FOLDER`: trains the stroke network on FOLDER's captures and rewrites its weights. */
import { CLASSES } from '@core/mirror/swings/features';
import { chunk } from 'es-toolkit';
import { writeFileSync } from 'node:fs';
import { dataFolder } from './dataFolder';
import { readEveryday } from './everyday';
import { examplesOf, type Example } from './examples';
import { learn, type Shape } from './learn';
import { readMotionCapture } from './motionCapture';
import { movementSource, type Movement } from './movements';
import { shuffled } from './random';

const WEIGHTS_FILE = 'core/mirror/swings/weights.json';
const CREDIT =
  'CC BY-SA 3.0. Trained on Tennis-MoCap by Pulgarin-Giraldo et al. 2017, doi:10.1007/978-3-319-52277-7_38, and on the CMU Graphics Lab Motion Capture Database.';
const BATCH = 128;
const ROUNDS = 7000;
const MOVEMENTS_SHUFFLED_TOGETHER = 256;

/** The spans multiply to the window's steps. */
const SHAPES: Shape[] = [
  { span: 3, outputs: 96 },
  { span: 1, outputs: 64 },
  { span: 3, outputs: 96 },
  { span: 3, outputs: 96 },
  { span: 1, outputs: CLASSES.length },
];

function batchSource(anyMovement: () => Movement): () => Example[] {
  let batches: Example[][] = [];
  return () => {
    if (batches.length === 0) {
      const movements = Array.from({ length: MOVEMENTS_SHUFFLED_TOGETHER }, anyMovement);
      batches = chunk(shuffled(movements.flatMap(examplesOf)), BATCH);
    }
    return batches.pop()!;
  };
}

async function train(folder: string): Promise<void> {
  const anyMovement = movementSource(
    readMotionCapture(folder).training,
    readEveryday(folder).training,
  );
  const layers = await learn(SHAPES, batchSource(anyMovement), ROUNDS);
  writeFileSync(WEIGHTS_FILE, `${JSON.stringify({ credit: CREDIT, layers })}\n`);
  console.log(`Wrote ${WEIGHTS_FILE}`);
}

void train(dataFolder(process.argv[2]));
