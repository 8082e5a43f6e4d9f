import { CLASSES, FEATURES_PER_STEP, WINDOW_STEPS } from '@core/mirror/swings/features';
import { openNetwork } from '@core/mirror/swings/network';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { learn } from '../../scripts/mirror/learn';

test('what is learnt from whole windows is what the app computes step by step', async () => {
  // Only the time of one marked step tells the classes apart.
  const examples = CLASSES.map((label, index) => ({
    label,
    steps: range(WINDOW_STEPS).map((step) =>
      Array(FEATURES_PER_STEP).fill(step === 5 * index + 1 ? 1 : 0),
    ),
  }));
  const shapes = [16, 16, CLASSES.length].map((outputs) => ({ span: 3, outputs }));
  const network = openNetwork(await learn(shapes, () => examples, 200));
  for (const [index, { steps }] of examples.entries())
    expect(steps.map(network).at(-1)[index]).toBeGreaterThan(0.9);
});
