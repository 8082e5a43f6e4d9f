/** Feeds a crop to BlazePose's landmark model, and reads its answer back into the picture. */
import { clamp, median } from 'es-toolkit/math';
import { between, distance, type Point } from '../geometry';
import type { Picture } from '../picture';
import type { Look } from './look';
import { HIP, middleOf, SHOULDER } from './skeleton';

export const MODEL_SIDE = 256;
export const PIXELS_SHAPE = [1, MODEL_SIDE, MODEL_SIDE, 4];
export const CHANNELS_SHAPE = [3];

interface ModelInput {
  pixels: Uint8Array<ArrayBuffer>;
  /** Where red, green and blue lie among a pixel's four bytes. */
  channels: Int32Array<ArrayBuffer>;
}

/** Gives the landmarks, and whether a person is there. */
export type PoseModel = (input: ModelInput) => Promise<Float32Array[]>;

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
  look: Look;
}

const VALUES_PER_LANDMARK = 5;
export const JOINT_LANDMARKS = [11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
const BODY_CENTRE_LANDMARK = 33;
const BODY_EDGE_LANDMARK = 34;
const CROP_MARGIN = 1.25;
/** Shares of the way from the neck to the hips. */
const SHIRT_PLACES = [0.2, 0.35, 0.5, 0.6, 0.7];

/** The crop at the model's size, black where it reaches past the picture. */
async function cropPixels(picture: Picture, corner: Point, zoom: number): Promise<ModelInput> {
  const pixels = new Uint8Array(MODEL_SIDE * MODEL_SIDE * 4);
  const x = Math.max(0, corner.x);
  const y = Math.max(0, corner.y);
  const width = Math.min(picture.width, Math.round(corner.x + MODEL_SIDE / zoom)) - x;
  const height = Math.min(picture.height, Math.round(corner.y + MODEL_SIDE / zoom)) - y;
  const left = Math.round((x - corner.x) * zoom);
  const top = Math.round((y - corner.y) * zoom);
  const columns = Math.min(MODEL_SIDE - left, Math.round(width * zoom));
  const rows = Math.min(MODEL_SIDE - top, Math.round(height * zoom));
  if (columns < 1 || rows < 1) return { pixels, channels: new Int32Array(3) };

  const { bytes, order } = await picture.read(
    { x, y, width, height },
    { width: columns, height: rows },
  );
  const rowBytes = columns * 4;
  for (let row = 0; row < rows; row++) {
    const line = bytes.subarray(row * rowBytes, (row + 1) * rowBytes);
    pixels.set(line, ((top + row) * MODEL_SIDE + left) * 4);
  }
  return { pixels, channels: Int32Array.from([...'RGB'], (channel) => order.indexOf(channel)) };
}

/** Takes the joints in the crop's pixels. */
function shirtColour({ pixels, channels }: ModelInput, joints: Point[]): number[] {
  const inside = (place: number): number => clamp(Math.round(place), 0, MODEL_SIDE - 1);
  const samples = SHIRT_PLACES.map((share) => {
    const { x, y } = between(middleOf(joints, SHOULDER), middleOf(joints, HIP), share);
    return (inside(y) * MODEL_SIDE + inside(x)) * 4;
  });
  return Array.from(channels, (channel) => median(samples.map((at) => pixels[at + channel])));
}

export async function readPose(
  model: PoseModel,
  picture: Picture,
  { centre, side }: Crop,
): Promise<Pose> {
  const corner = { x: Math.round(centre.x - side / 2), y: Math.round(centre.y - side / 2) };
  const zoom = MODEL_SIDE / Math.round(side);
  const input = await cropPixels(picture, corner, zoom);
  const [landmarks, [presence]] = await model(input);
  const placeOf = (landmark: number): Point => ({
    x: landmarks[landmark * VALUES_PER_LANDMARK],
    y: landmarks[landmark * VALUES_PER_LANDMARK + 1],
  });
  const inPicture = ({ x, y }: Point): Point => ({
    x: corner.x + x / zoom,
    y: corner.y + y / zoom,
  });

  const joints = JOINT_LANDMARKS.map(placeOf);
  const middle = placeOf(BODY_CENTRE_LANDMARK);
  const radius = distance(middle, placeOf(BODY_EDGE_LANDMARK)) / zoom;
  const fit = { centre: inPicture(middle), side: 2 * radius * CROP_MARGIN };
  return {
    joints: joints.map(inPicture),
    presence,
    fit,
    look: { shirt: shirtColour(input, joints), side: fit.side },
  };
}
