import type { Picture } from '@core/mirror/picture';

// Wider than expo-camera's preview can be asked for, or a player at the net would be a smudge.
const CAMERA = { facingMode: 'environment', width: { ideal: 1280 }, frameRate: { ideal: 30 } };
const CANVAS_SIDE = 512;

function pixelReader(video: HTMLVideoElement): Picture['read'] {
  const canvas = new OffscreenCanvas(CANVAS_SIDE, CANVAS_SIDE);
  const context = canvas.getContext('2d', { willReadFrequently: true, alpha: false })!;
  return async (part, { width, height }) => {
    context.drawImage(video, part.x, part.y, part.width, part.height, 0, 0, width, height);
    return { width, height, bytes: context.getImageData(0, 0, width, height).data, order: 'RGBA' };
  };
}

/** Plays the camera in the element and hands over its frames, until the signal or a failure. */
export async function runBrowserCamera(
  video: HTMLVideoElement,
  onPicture: (picture: Picture) => Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: CAMERA });
  const [track] = stream.getVideoTracks();
  const read = pixelReader(video);
  const nextFrame = (): Promise<VideoFrameCallbackMetadata> =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      signal.onabort = track.onended = () => reject(new Error('The camera stopped'));
      video.requestVideoFrameCallback((_, frame) => resolve(frame));
    });

  try {
    video.srcObject = stream;
    await video.play();
    for (;;) {
      const { captureTime, presentationTime } = await nextFrame();
      const t = Date.now() - (performance.now() - (captureTime ?? presentationTime));
      await onPicture({ t, width: video.videoWidth, height: video.videoHeight, read });
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    track.stop();
  }
}
