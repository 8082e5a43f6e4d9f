import { MODEL_INPUT_SHAPE, type PoseModel } from '@core/mirror/pose/readPose';
import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import modelFile from '@mediapipe/pose/pose_landmark_lite.tflite';

export async function loadPoseModel(): Promise<PoseModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/litert/'));
  const model = await loadAndCompile(String(modelFile), { accelerator: 'wasm' });
  return async (input) => {
    const tensor = new Tensor(input, MODEL_INPUT_SHAPE);
    const outputs = await model.run(tensor).finally(() => tensor.delete());
    const wanted = outputs.slice(0, 2).map((output) => output.toTypedArray() as Float32Array);
    for (const output of outputs) output.delete();
    return wanted;
  };
}
