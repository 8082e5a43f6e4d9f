/** Feeds a crop to BlazePose's landmark model, and reads its answer back into the picture. */
import { distance, type Point } from '../geometry';
import type { Picture } from '../picture';

export const MODEL_SIDE = 256;
export const MODEL_INPUT_SHAPE = [1, MODEL_SIDE, MODEL_SIDE, 3];

/** Takes RGB from 0 to 1. Gives the model's first two outputs: landmarks, and whether a person is there. */
export type PoseModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** A square of the picture, which may reach past its edges. */
export interface Crop {
  centre: Point;
  side: number;
}

export interface Pose {
  joints: Point[];
  /** From 0 to 1. */
  presence: number;
  /** The crop that would frame this body best. */
  fit: Crop;
}

const VALUES_PER_LANDMARK = 5;
export const JOINT_LANDMARKS = [11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
const BODY_CENTRE_LANDMARK = 33;
const BODY_EDGE_LANDMARK = 34;
const CROP_MARGIN = 1.25;
const PER_BYTE = 1 / 255;

async function fillInput(
  input: Float32Array,
  picture: Picture,
  corner: Point,
  zoom: number,
): Promise<void> {
  input.fill(0);
  const x = Math.max(0, corner.x);
  const y = Math.max(0, corner.y);
  const width = Math.min(picture.width, Math.round(corner.x + MODEL_SIDE / zoom)) - x;
  const height = Math.min(picture.height, Math.round(corner.y + MODEL_SIDE / zoom)) - y;
  const left = Math.round((x - corner.x) * zoom);
  const top = Math.round((y - corner.y) * zoom);
  const columns = Math.min(MODEL_SIDE - left, Math.round(width * zoom));
  const rows = Math.min(MODEL_SIDE - top, Math.round(height * zoom));
  if (columns < 1 || rows < 1) return;

  const { bytes, order } = await picture.read(
    { x, y, width, height },
    { width: columns, height: rows },
  );
  const [red, green, blue] = ['R', 'G', 'B'].map((channel) => order.indexOf(channel));
  for (let row = 0, from = 0; row < rows; row++) {
    let to = ((top + row) * MODEL_SIDE + left) * 3;
    for (const end = from + columns * 4; from < end; from += 4) {
      input[to++] = bytes[from + red] * PER_BYTE;
      input[to++] = bytes[from + green] * PER_BYTE;
      input[to++] = bytes[from + blue] * PER_BYTE;
    }
  }
}

/** Reads one crop at a time, since all share one input buffer. */
export function poseReader(model: PoseModel): (picture: Picture, crop: Crop) => Promise<Pose> {
  const input = new Float32Array(MODEL_SIDE * MODEL_SIDE * 3);
  return async (picture, { centre, side }) => {
    const corner = { x: Math.round(centre.x - side / 2), y: Math.round(centre.y - side / 2) };
    const zoom = MODEL_SIDE / Math.round(side);
    await fillInput(input, picture, corner, zoom);
    const [landmarks, [presence]] = await model(input);
    const placeOf = (landmark: number): Point => ({
      x: corner.x + landmarks[landmark * VALUES_PER_LANDMARK] / zoom,
      y: corner.y + landmarks[landmark * VALUES_PER_LANDMARK + 1] / zoom,
    });
    const middle = placeOf(BODY_CENTRE_LANDMARK);
    const radius = distance(middle, placeOf(BODY_EDGE_LANDMARK));
    return {
      joints: JOINT_LANDMARKS.map(placeOf),
      presence,
      fit: { centre: middle, side: 2 * radius * CROP_MARGIN },
    };
  };
}
