/** Trains the network of core/mirror with jax-js, which works out the gradients and runs them as WebAssembly. */
import { CLASSES, FEATURES_PER_STEP, WINDOW_STEPS } from '@core/mirror/swings/features';
import type { Layer } from '@core/mirror/swings/network';
import { defaultDevice, init, jit, nn, numpy as np, tree, valueAndGrad } from '@jax-js/jax';
import { chunk } from 'es-toolkit';
import type { Example } from './examples';
import { around } from './random';

export interface Shape {
  span: number;
  outputs: number;
}

type Network = { weights: np.Array; biases: np.Array }[];
/** With AdamW's running means of each gradient and of its square. */
type Training = { network: Network; means: Network; squares: Network };

const PEAK_RATE = 0.004;
const WARM_UP_ROUNDS = 150;
const WEIGHT_DECAY = 0.1;
const LABEL_SMOOTHING = 0.02;
/** The right class was given less than about half the chance. */
const MISTAKEN_LOSS = 0.7;

function untrained(shapes: Shape[]): Network {
  return shapes.map(({ span, outputs }, index) => {
    const reads = span * (shapes[index - 1]?.outputs ?? FEATURES_PER_STEP);
    const weights = Float32Array.from({ length: reads * outputs }, () =>
      around(Math.sqrt(1 / reads)),
    );
    return { weights: np.array(weights).reshape([reads, outputs]), biases: np.zeros([outputs]) };
  });
}

/** In one window a layer's reads never overlap, so its convolution is a reshape and a matrix product. */
function scoresOf(network: Network, steps: np.Array): np.Array {
  return network.reduce((values, { weights, biases }, index) => {
    const sums = np.matmul(values.reshape([-1, weights.shape[0]]), weights).add(biases);
    return index === network.length - 1 ? sums : nn.relu(sums);
  }, steps);
}

/** The mean cross-entropy, and that of each example. */
function lossOf(network: Network, steps: np.Array, wanted: np.Array): [np.Array, np.Array] {
  const losses = nn.logSoftmax(scoresOf(network, steps)).mul(wanted).sum(1).neg();
  return [losses.ref.mean(), losses];
}

function improve(
  { network, means, squares }: Training,
  steps: np.Array,
  wanted: np.Array,
  rate: np.Array,
): [Training, np.Array] {
  const [[loss, losses], gradients] = valueAndGrad(lossOf, { hasAux: true })(
    tree.ref(network),
    steps,
    wanted,
  );
  loss.dispose();
  const each = (
    change: (...arrays: np.Array[]) => np.Array,
    first: Network,
    ...rest: Network[]
  ): Network => tree.map(change, first, ...rest);
  const next = {
    means: each(
      (mean, gradient) => mean.mul(0.9).add(gradient.mul(0.1)),
      means,
      tree.ref(gradients),
    ),
    squares: each(
      (square, gradient) => square.mul(0.99).add(np.square(gradient).mul(0.01)),
      squares,
      gradients,
    ),
  };
  const moved = each(
    (value, mean, square) =>
      value.ref.sub(mean.div(np.sqrt(square).add(1e-7)).add(value.mul(WEIGHT_DECAY)).mul(rate.ref)),
    network,
    tree.ref(next.means),
    tree.ref(next.squares),
  );
  rate.dispose();
  return [{ network: moved, ...next }, losses];
}

function stepsOf(batch: Example[]): np.Array {
  const values = new Float32Array(batch.length * WINDOW_STEPS * FEATURES_PER_STEP);
  for (const [index, step] of batch.flatMap(({ steps }) => steps).entries())
    values.set(step, index * FEATURES_PER_STEP);
  return np.array(values);
}

function wantedOf(batch: Example[]): np.Array {
  const chances = batch.flatMap(({ label }) =>
    CLASSES.map(
      (name) => LABEL_SMOOTHING / CLASSES.length + (name === label ? 1 - LABEL_SMOOTHING : 0),
    ),
  );
  return np.array(Float32Array.from(chances)).reshape([batch.length, CLASSES.length]);
}

/** Whole numbers up to 127 keep the file small. */
function layerOf({ span, outputs }: Shape, weights: number[], biases: number[]): Layer {
  const unit = Math.max(...weights.map(Math.abs)) / 127;
  return {
    span,
    unit,
    biases: biases.map((bias) => Number(bias.toFixed(4))),
    weights: chunk(
      weights.map((weight) => Math.round(weight / unit)),
      outputs,
    ),
  };
}

export async function learn(
  shapes: Shape[],
  nextBatch: () => Example[],
  rounds: number,
): Promise<Layer[]> {
  await init('wasm');
  defaultDevice('wasm');
  const network = untrained(shapes);
  const zeros = (): Network => tree.map((values: np.Array) => np.zeros(values.shape), network);
  const compiled = jit(improve);
  let training: Training = { network, means: zeros(), squares: zeros() };
  for (let round = 1; round <= rounds; round++) {
    const rate = PEAK_RATE * Math.min(round / WARM_UP_ROUNDS, 1 - round / rounds);
    const batch = nextBatch();
    const [improved, losses] = compiled(training, stepsOf(batch), wantedOf(batch), np.array(rate));
    training = improved;
    for (const [index, loss] of (await losses.data()).entries()) {
      if (loss > MISTAKEN_LOSS) batch[index].onMistaken?.();
    }
  }
  return training.network.map(({ weights, biases }, index) =>
    layerOf(shapes[index], [...weights.dataSync()], [...biases.dataSync()]),
  );
}
