/** A dilated convolutional network over time, run one step at a time so that nothing is computed twice. */

export interface Layer {
  /** How many outputs of the layer before it are read. They cover stretches of time that lie end to end. */
  span: number;
  /** For each value read, oldest first, its weight in every output. */
  weights: number[][];
  biases: number[];
  /** Weights are whole numbers of this unit. */
  unit: number;
}

/** Values are rounded to whole numbers of this size, which an engine without a JIT multiplies fastest. */
const VALUE_UNIT = 1 / 128;

function runLayer({ weights, biases, unit }: Layer, inputs: number[]): number[] {
  const values: number[] = [];
  const rows: number[][] = [];
  for (let read = 0; read < inputs.length; read++) {
    if (inputs[read] === 0) continue;
    values.push(Math.round(inputs[read] / VALUE_UNIT) | 0);
    rows.push(weights[read]);
  }
  while (values.length % 4 !== 0) {
    values.push(0);
    rows.push(weights[0]);
  }

  const count = biases.length;
  const sums = new Int32Array(count);
  // Four rows at a time, since without a JIT the loop costs more than the arithmetic.
  for (let at = 0; at < values.length; at += 4) {
    const [a, b, c, d] = values.slice(at, at + 4);
    const [rowA, rowB, rowC, rowD] = rows.slice(at, at + 4);
    for (let output = 0; output < count; output++)
      sums[output] += a * rowA[output] + b * rowB[output] + c * rowC[output] + d * rowD[output];
  }
  return biases.map((bias, output) => bias + sums[output] * unit * VALUE_UNIT);
}

const rectify = (values: number[]): number[] => values.map((value) => (value > 0 ? value : 0));

function softmax(scores: number[]): number[] {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, odd) => sum + odd);
  return odds.map((odd) => odd / total);
}

/**
 * Each call takes one step's features, and gives the chance of each class in the window that ends
 * with it. The first step stands for all those before it.
 */
export function openNetwork(layers: Layer[]): (features: number[]) => number[] {
  const stages = layers.map((layer, index) => {
    const dilation = layers.slice(0, index).reduce((steps, { span }) => steps * span, 1);
    const activate = index === layers.length - 1 ? softmax : rectify;
    let recent: number[][] | undefined;
    return (input: number[]): number[] => {
      recent ??= Array<number[]>((layer.span - 1) * dilation + 1).fill(input);
      recent.shift();
      recent.push(input);
      const inputs = recent.filter((_, step) => step % dilation === 0);
      return activate(runLayer(layer, inputs[0].concat(...inputs.slice(1))));
    };
  });
  return (features) => stages.reduce((values, stage) => stage(values), features);
}
