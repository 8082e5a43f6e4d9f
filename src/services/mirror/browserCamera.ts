import type { Picture } from '@core/mirror/picture';
import { once } from 'es-toolkit/function';
import { frameGrabber } from './frameGrabber';

// Wider than expo-camera's preview can be asked for, or a player at the net would be a smudge.
const CAMERA = { facingMode: 'environment', width: { ideal: 1280 }, frameRate: { ideal: 30 } };

/** Plays the camera in the element and hands over its frames, until the signal or a failure. */
export async function runBrowserCamera(
  video: HTMLVideoElement,
  onPicture: (picture: Picture) => Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: CAMERA });
  const [track] = stream.getVideoTracks();
  const grab = frameGrabber(video);
  const nextFrame = (): Promise<VideoFrameCallbackMetadata> =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      signal.onabort = track.onended = () => reject(new Error('The camera stopped'));
      video.requestVideoFrameCallback((_, frame) => resolve(frame));
    });

  try {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => track.stop());
    video.srcObject = stream;
    await video.play();
    for (;;) {
      const { captureTime, presentationTime } = await nextFrame();
      const t = Date.now() - (performance.now() - (captureTime ?? presentationTime));
      const grabOnce = once(grab);
      await onPicture({
        t,
        width: video.videoWidth,
        height: video.videoHeight,
        read: async (part, size) => (await grabOnce())(part, size),
      });
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    track.stop();
  }
}
