/** `npm run train:mirror -- FOLDER`: trains the stroke network on FOLDER/mocap and rewrites its weights. */
import { CLASSES, FEATURES_PER_STEP } from '@core/mirror/swings/features';
import type { Layer } from '@core/mirror/swings/network';
import { writeFileSync } from 'node:fs';
import { dataFolder } from './dataFolder';
import { around } from './random';
import { exampleSource } from './examples';
import { learn } from './learn';
import { readMotionCapture } from './motionCapture';

const WEIGHTS_FILE = 'core/mirror/swings/weights.json';
const CREDIT =
  'Trained on Tennis-MoCap by Pulgarin-Giraldo et al. 2017, doi:10.1007/978-3-319-52277-7_38. CC BY-SA 3.0.';
const EXAMPLES = 400_000;

const SHAPES = [
  { inputs: FEATURES_PER_STEP, outputs: 32, span: 1, stride: 1 },
  { inputs: 32, outputs: 32, span: 3, stride: 2 },
  { inputs: 32, outputs: 40, span: 3, stride: 2 },
  { inputs: 40, outputs: 48, span: 3, stride: 1 },
  { inputs: 48, outputs: CLASSES.length, span: 1, stride: 1 },
];

function untrained(shape: Omit<Layer, 'weights'>): Layer {
  const reads = shape.span * shape.inputs;
  const length = (reads + 1) * shape.outputs;
  return { ...shape, weights: Float32Array.from({ length }, () => around(Math.sqrt(1.5 / reads))) };
}

/** Whole numbers up to 127 keep the file small. */
function rounded({ weights, ...shape }: Layer): object {
  const unit = Math.max(...weights.map(Math.abs)) / 127;
  return { ...shape, unit, weights: Array.from(weights, (weight) => Math.round(weight / unit)) };
}

const layers = SHAPES.map(untrained);
learn(layers, exampleSource(readMotionCapture(dataFolder(process.argv[2])).training), EXAMPLES);
writeFileSync(WEIGHTS_FILE, `${JSON.stringify({ credit: CREDIT, layers: layers.map(rounded) })}\n`);
console.log(`Wrote ${WEIGHTS_FILE}`);
