import { CHANNELS_SHAPE, PIXELS_SHAPE, type PoseModel } from '@core/mirror/pose/readPose';
import { withPixelInput } from '@core/mirror/pose/withPixelInput';
import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

/** The pose model in WebAssembly. */
export async function liteRtModel(runtimeFolder: string, file: Uint8Array): Promise<PoseModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(runtimeFolder));
  const model = await loadAndCompile(withPixelInput(file), { accelerator: 'wasm' });
  return async ({ pixels, channels }) => {
    const inputs = [new Tensor(pixels, PIXELS_SHAPE), new Tensor(channels, CHANNELS_SHAPE)];
    const outputs = await model
      .run(inputs)
      .finally(() => inputs.forEach((input) => input.delete()));
    const values = outputs.map((output) => output.toTypedArray() as Float32Array);
    for (const output of outputs) output.delete();
    return values;
  };
}
