/** Keeps a crop on the player. In the whole picture they would be too small for the pose model. */
import { distance, type Point, type Size } from '../geometry';
import type { Picture } from '../picture';
import { poseReader, type Crop, type PoseModel } from './readPose';

/** Where to look until the player says, in shares of the picture's width and height. */
export const BASELINE_SPOT: Point = { x: 0.5, y: 0.65 };

const PRESENCE_TO_FIND = 0.8;
const PRESENCE_TO_KEEP = 0.4;
/** Frames in a row that must show a body before it is believed. */
const SETTLING_FRAMES = 3;
const HOLD_MS = 400;
const SIZE_EASING = 0.3;
/** Whoever stays put this long may be an onlooker, so the search starts afresh. */
const STILL_MS = 15_000;
const STILL_WITHIN_SIDES = 0.25;

/** Crop sides, as shares of the picture's shorter side. */
const SEARCH_SIDES = [0.45, 0.3, 0.7, 0.2, 1];
const LEAST_SIDE = 0.08;
const MOST_SIDE = 2.5;
/** Sideways from the spot, in crop sides. The spot itself is tried most. */
const SEARCH_SHIFTS = [0, -0.25, 0.25, 0, -0.5, 0.5];

export interface PlayerTracker {
  /** The player's joints in the picture's pixels, or null while they are out of sight. */
  follow: (picture: Picture) => Promise<Point[] | null>;
  /** Lets go of whoever is followed, and looks at this spot. */
  aimAt: (spot: Point) => void;
}

function searchCrop({ x, y }: Point, { width, height }: Size, attempt: number): Crop {
  const side = SEARCH_SIDES[attempt % SEARCH_SIDES.length] * Math.min(width, height);
  const shift = SEARCH_SHIFTS[Math.floor(attempt / SEARCH_SIDES.length) % SEARCH_SHIFTS.length];
  return { centre: { x: x + shift * side, y }, side };
}

interface Tracking {
  spot: Point;
  attempts: number;
  last?: { crop: Crop; t: number; frames: number };
  stillSince?: { place: Point; t: number };
}

/** Looks by turns at the chosen spot and where the player was last seen. */
function nextSearch(tracking: Tracking, size: Size): Crop {
  const { spot, last } = tracking;
  const attempt = tracking.attempts++;
  const home = { x: spot.x * size.width, y: spot.y * size.height };
  if (!last) return searchCrop(home, size, attempt);
  return searchCrop(attempt % 2 ? home : last.crop.centre, size, Math.floor(attempt / 2));
}

function hasStayedPut(tracking: Tracking, { centre, side }: Crop, t: number): boolean {
  if (
    !tracking.stillSince ||
    distance(centre, tracking.stillSince.place) > STILL_WITHIN_SIDES * side
  ) {
    tracking.stillSince = { place: centre, t };
  }
  return t - tracking.stillSince.t > STILL_MS;
}

export function playerTracker(model: PoseModel): PlayerTracker {
  const readPose = poseReader(model);
  let current: Tracking = { spot: BASELINE_SPOT, attempts: 0 };
  let previousT = -Infinity;

  async function follow(picture: Picture): Promise<Point[] | null> {
    // A tap while the model runs starts tracking afresh, which this frame must not affect.
    const tracking = current;
    const { last } = tracking;
    const isFresh =
      last &&
      (last.t === previousT || (last.frames >= SETTLING_FRAMES && picture.t - last.t <= HOLD_MS));
    const held = isFresh ? last : undefined;
    previousT = picture.t;

    const { joints, presence, fit } = await readPose(
      picture,
      held?.crop ?? nextSearch(tracking, picture),
    );
    const share = fit.side / Math.min(picture.width, picture.height);
    const isSeen = presence >= (held ? PRESENCE_TO_KEEP : PRESENCE_TO_FIND);
    if (!(isSeen && share >= LEAST_SIDE && share <= MOST_SIDE)) return null;

    const frames = (held?.frames ?? 0) + 1;
    const isSettled = held && frames >= SETTLING_FRAMES;
    const side = isSettled ? held.crop.side + (fit.side - held.crop.side) * SIZE_EASING : fit.side;
    tracking.last = { crop: { centre: fit.centre, side }, t: picture.t, frames };
    if (!isSettled) return null;
    tracking.attempts = 0;
    if (hasStayedPut(tracking, fit, picture.t)) aimAt(current.spot);
    return joints;
  }

  function aimAt(spot: Point): void {
    current = { spot, attempts: 0 };
  }

  return { follow, aimAt };
}
