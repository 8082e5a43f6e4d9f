import type { Picture } from '@core/mirror/picture';
import { yuvPixels } from './yuvPixels';

const CANVAS_SIDE = 512;

function canvasReader(video: HTMLVideoElement): Picture['read'] {
  const canvas = new OffscreenCanvas(CANVAS_SIDE, CANVAS_SIDE);
  const context = canvas.getContext('2d', { willReadFrequently: true, alpha: false })!;
  return async (part, { width, height }) => {
    context.drawImage(video, part.x, part.y, part.width, part.height, 0, 0, width, height);
    return { width, height, bytes: context.getImageData(0, 0, width, height).data, order: 'RGBA' };
  };
}

/** Only where the browser vouches that the planes hold the picture as it is shown. */
function isUprightYuv(
  frame: VideoFrame & { rotation?: number; flip?: boolean },
  video: HTMLVideoElement,
): boolean {
  const { format, rotation, flip, visibleRect } = frame;
  return (
    (format === 'I420' || format === 'NV12') &&
    rotation === 0 &&
    !flip &&
    visibleRect?.width === video.videoWidth &&
    visibleRect.height === video.videoHeight
  );
}

/** Gives a reader of the video's present frame. A canvas reads any, but converts all of it first. */
export function frameGrabber(video: HTMLVideoElement): () => Promise<Picture['read']> {
  const readByCanvas = canvasReader(video);
  let planes = new Uint8Array();

  return async () => {
    if (!('VideoFrame' in globalThis)) return readByCanvas;
    const frame = new VideoFrame(video);
    try {
      if (!isUprightYuv(frame, video)) return readByCanvas;
      if (planes.length !== frame.allocationSize()) planes = new Uint8Array(frame.allocationSize());
      const layout = await frame.copyTo(planes);
      return async (part, size) => yuvPixels({ planes, layout }, part, size);
    } finally {
      frame.close();
    }
  };
}
