import type { PoseModel } from '@core/mirror/pose/readPose';
import { withPixelInput } from '@core/mirror/pose/withPixelInput';
import modelFile from '@mediapipe/pose/pose_landmark_lite.tflite';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { loadTensorflowModel } from 'react-native-fast-tflite';

export async function loadPoseModel(): Promise<PoseModel> {
  // A file packed inside an Android app has no address until it is copied out.
  const { localUri } = await Asset.fromModule(modelFile).downloadAsync();
  // The loader takes only an address.
  const file = new File(Paths.cache, 'pose.tflite');
  file.write(withPixelInput(await new File(localUri!).bytes()));
  const model = await loadTensorflowModel({ url: file.uri }, []);
  return async ({ pixels, channels }) =>
    (await model.run([pixels.buffer, channels.buffer])).map((output) => new Float32Array(output));
}
