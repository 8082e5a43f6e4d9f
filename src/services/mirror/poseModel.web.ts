import type { PoseModel } from '@core/mirror/pose/readPose';
import modelFile from '@mediapipe/pose/pose_landmark_lite.tflite';
import { liteRtModel } from './liteRtModel';

export async function loadPoseModel(): Promise<PoseModel> {
  const response = await fetch(String(modelFile));
  if (!response.ok) throw new Error(`The pose model's address answered ${response.status}`);
  return liteRtModel('/litert/', new Uint8Array(await response.arrayBuffer()));
}
