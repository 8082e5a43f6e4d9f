import { MODEL_SIDE } from '@core/mirror/pose/readPose';
import { loadAndCompile, Tensor } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { loadNodeModel, MODEL_FILE } from '../../bench/mirror/nodeModel';
import { drawFrame } from '../support/mirror/drawnFilm';
import { play } from '../support/mirror/madeUpPlayer';

test('the model that takes a camera’s bytes answers as the published one does', async () => {
  // LiteRT writes its start-up log as errors.
  for (const level of ['warn', 'error']) vi.spyOn(console, level).mockImplementation(() => {});
  const ours = await loadNodeModel();
  const published = await loadAndCompile(readFileSync(MODEL_FILE), { accelerator: 'wasm' });
  const rgb = await sharp(await drawFrame(play(['forehand'])[48], 640))
    .extract({ left: 192, top: 102, width: MODEL_SIDE, height: MODEL_SIDE })
    .raw()
    .toBuffer();
  const floats = Float32Array.from(rgb, (byte) => byte / 255);
  const [expected] = await published.run(new Tensor(floats, [1, MODEL_SIDE, MODEL_SIDE, 3]));

  const channels = Int32Array.of(3, 2, 1);
  const pixels = new Uint8Array(MODEL_SIDE ** 2 * 4).fill(255);
  for (const [at, byte] of rgb.entries()) pixels[Math.floor(at / 3) * 4 + channels[at % 3]] = byte;
  const [landmarks, [presence]] = await ours({ pixels, channels });

  expect(presence).toBeGreaterThan(0.8);
  expect([...landmarks]).toEqual(
    [...expected.toTypedArray()].map((value) => expect.closeTo(value, 1)),
  );
});
