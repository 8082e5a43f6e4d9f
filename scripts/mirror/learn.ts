/** Backpropagation and Adam for the network in core/mirror. */
import { CLASSES } from '@core/mirror/swings/features';
import { runNetwork, type Layer } from '@core/mirror/swings/network';
import type { Example } from './examples';

const BATCH = 32;
const PEAK_RATE = 0.003;
const WEIGHT_DECAY = 0.05;
const LABEL_SMOOTHING = 0.03;

/** Adds to the layer's gradient, and returns the outputGradient that falls on its input. */
function backpropagateLayer(
  { inputs, outputs, span, stride, weights }: Layer,
  input: Float32Array,
  outputGradient: Float32Array,
  gradient: Float32Array,
): Float32Array {
  const reads = span * inputs;
  const passedBack = new Float32Array(input.length);
  for (let step = 0; step < outputGradient.length / outputs; step++) {
    const from = step * outputs;
    for (let output = 0; output < outputs; output++) {
      gradient[reads * outputs + output] += outputGradient[from + output];
    }
    for (let read = 0; read < reads; read++) {
      const at = step * stride * inputs + read;
      const value = input[at];
      if (value === 0) continue;
      const row = read * outputs;
      let sum = 0;
      for (let output = 0; output < outputs; output++) {
        gradient[row + output] += value * outputGradient[from + output];
        sum += weights[row + output] * outputGradient[from + output];
      }
      passedBack[at] += sum;
    }
  }
  return passedBack;
}

function gradientsFor(layers: Layer[], batch: Example[]): Float32Array[] {
  const gradients = layers.map(({ weights }) => new Float32Array(weights.length));
  for (const { features, label } of batch) {
    const stages = runNetwork(layers, features);
    const wanted = (index: number): number =>
      LABEL_SMOOTHING / CLASSES.length + (CLASSES[index] === label ? 1 - LABEL_SMOOTHING : 0);
    layers.reduceRight<Float32Array>(
      (outputGradient, layer, index) =>
        backpropagateLayer(layer, stages[index], outputGradient, gradients[index]),
      stages[layers.length].map((chance, index) => chance - wanted(index)),
    );
  }
  return gradients;
}

/** Changes the layers' weights in place. */
export function learn(layers: Layer[], draw: () => Example, examples: number): void {
  const means = layers.map(({ weights }) => new Float32Array(weights.length));
  const squares = layers.map(({ weights }) => new Float32Array(weights.length));
  const rounds = examples / BATCH;
  for (let round = 1; round <= rounds; round++) {
    const rate = PEAK_RATE * Math.min(round / 300, 1 - round / rounds);
    const gradients = gradientsFor(layers, Array.from({ length: BATCH }, draw));
    for (const [index, { weights }] of layers.entries()) {
      const [gradient, mean, square] = [gradients[index], means[index], squares[index]];
      for (let at = 0; at < weights.length; at++) {
        mean[at] += 0.1 * (gradient[at] - mean[at]);
        square[at] += 0.01 * (gradient[at] * gradient[at] - square[at]);
        weights[at] -=
          rate * (mean[at] / (Math.sqrt(square[at]) + 1e-6) + WEIGHT_DECAY * weights[at]);
      }
    }
  }
}
