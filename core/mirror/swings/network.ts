/** A small convolutional network over time. Values lie step after step, each step's channels together. */

export interface Layer {
  inputs: number;
  outputs: number;
  /** How many steps one output reads, and how many lie between two outputs. */
  span: number;
  stride: number;
  /** For each value read, its weight in every output; then the outputs' biases. */
  weights: Float32Array;
}

function runLayer(
  { inputs, outputs, span, stride, weights }: Layer,
  values: Float32Array,
): Float32Array {
  const reads = span * inputs;
  const steps = Math.floor((values.length / inputs - span) / stride) + 1;
  const result = new Float32Array(steps * outputs);
  const biases = weights.subarray(reads * outputs);
  for (let step = 0; step < steps; step++) {
    const to = step * outputs;
    result.set(biases, to);
    for (let read = 0; read < reads; read++) {
      const value = values[step * stride * inputs + read];
      if (value === 0) continue;
      const row = read * outputs;
      for (let output = 0; output < outputs; output++) {
        result[to + output] += value * weights[row + output];
      }
    }
  }
  return result;
}

function rectify(values: Float32Array): Float32Array {
  for (let index = 0; index < values.length; index++) values[index] = Math.max(0, values[index]);
  return values;
}

function softmax(scores: Float32Array): Float32Array {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, odd) => sum + odd);
  return odds.map((odd) => odd / total);
}

/** The input, then what each layer makes of it. The last holds the chance of each class. */
export function runNetwork(layers: Layer[], input: Float32Array): Float32Array[] {
  const stages = [input];
  for (const [index, layer] of layers.entries()) {
    const activate = index === layers.length - 1 ? softmax : rectify;
    stages.push(activate(runLayer(layer, stages[index])));
  }
  return stages;
}
