import type { PoseModel } from '@core/mirror/pose/readPose';
import modelFile from '@mediapipe/pose/pose_landmark_lite.tflite';
import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

export async function loadPoseModel(): Promise<PoseModel> {
  // The loader takes only a URL, which a file packed inside an Android app lacks until it is copied out.
  const { localUri } = await Asset.fromModule(modelFile).downloadAsync();
  const model = await loadTensorflowModel({ url: localUri! }, []);
  return async (input) =>
    (await model.run([input.buffer])).map((output) => new Float32Array(output));
}
