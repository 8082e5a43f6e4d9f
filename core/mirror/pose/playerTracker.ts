/** Keeps a crop on the player. In the whole picture they would be too small for the pose model. */
import { sortBy } from 'es-toolkit/array';
import { distance, type Point, type Size } from '../geometry';
import type { Picture } from '../picture';
import { couldBe, updatedLook, type Look } from './look';
import { moverFinder } from './movers';
import { readPose, type Crop, type Pose, type PoseModel } from './readPose';

/** Where to look until the player says, in shares of the picture's width and height. */
export const BASELINE_SPOT: Point = { x: 0.5, y: 0.65 };

const PRESENCE_TO_FIND = 0.8;
/** Also enough for a closer look at someone who is only partly in a crop. */
const PRESENCE_TO_KEEP = 0.4;
/** Frames in a row that must show a body before it is believed. */
const SETTLING_FRAMES = 3;
const HOLD_MS = 150;
const SIZE_EASING = 0.3;
/** After this long unseen, the player may have changed their shirt, so anyone at the spot will do. */
const FORGET_MS = 10_000;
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

/** As last seen. */
interface Player {
  crop: Crop;
  look: Look;
  t: number;
}

interface Tracking {
  spot: Point;
  attempts: number;
  player?: Player;
  /** A body in the frame before, not yet believed. */
  candidate?: { crop: Crop; frames: number };
  stillSince?: { place: Point; t: number };
}

function searchCrop({ x, y }: Point, { width, height }: Size, attempt: number): Crop {
  const side = SEARCH_SIDES[attempt % SEARCH_SIDES.length] * Math.min(width, height);
  const shift = SEARCH_SHIFTS[Math.floor(attempt / SEARCH_SIDES.length) % SEARCH_SHIFTS.length];
  return { centre: { x: x + shift * side, y }, side };
}

/** Looks by turns at what moves, nearest first, where the player was last seen, and at the spot. */
function nextSearch(tracking: Tracking, size: Size, movers: Crop[]): Crop {
  const { spot, player } = tracking;
  const attempt = tracking.attempts++;
  const home = { x: spot.x * size.width, y: spot.y * size.height };
  if (!player) return searchCrop(home, size, attempt);
  if (attempt % 4 === 1) return player.crop;
  if (attempt % 4 === 3) return searchCrop(home, size, Math.floor(attempt / 4));
  if (movers.length === 0) return searchCrop(player.crop.centre, size, attempt / 2);
  const nearest = sortBy(movers, [({ centre }) => distance(centre, player.crop.centre)]);
  return nearest[(attempt / 2) % movers.length];
}

function showsBody({ presence, fit }: Pose, { width, height }: Size, needed: number): boolean {
  const share = fit.side / Math.min(width, height);
  return presence >= needed && share >= LEAST_SIDE && share <= MOST_SIDE;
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
  const findMovers = moverFinder();
  let current: Tracking = { spot: BASELINE_SPOT, attempts: 0 };
  let previousT = -Infinity;

  async function keep({ crop, look, t }: Player, picture: Picture): Promise<Pose | null> {
    const pose = await readPose(model, picture, crop);
    // An unbroken sight says more than a shirt's colour, which an arm or a shadow can hide.
    const isPlayer =
      t === previousT
        ? showsBody(pose, picture, PRESENCE_TO_KEEP)
        : showsBody(pose, picture, PRESENCE_TO_FIND) && couldBe(look, pose.look);
    if (!isPlayer) return null;
    const side = crop.side + (pose.fit.side - crop.side) * SIZE_EASING;
    return { ...pose, fit: { centre: pose.fit.centre, side } };
  }

  async function search(
    tracking: Tracking,
    picture: Picture,
    movers: Crop[],
  ): Promise<Pose | null> {
    const { candidate, player } = tracking;
    tracking.candidate = undefined;
    const pose = await readPose(
      model,
      picture,
      candidate?.crop ?? nextSearch(tracking, picture, movers),
    );
    if (!showsBody(pose, picture, candidate ? PRESENCE_TO_FIND : PRESENCE_TO_KEEP)) return null;
    if (candidate && player && !couldBe(player.look, pose.look)) return null;
    const frames = (candidate?.frames ?? 0) + 1;
    if (frames >= SETTLING_FRAMES) return pose;
    tracking.candidate = { crop: pose.fit, frames };
    return null;
  }

  async function find(tracking: Tracking, picture: Picture): Promise<Pose | null> {
    const { player } = tracking;
    if (!player) return search(tracking, picture, []);
    if (player.t === previousT) return keep(player, picture);
    const movers = await findMovers(picture, player.look.side);
    if (picture.t - player.t <= HOLD_MS) return keep(player, picture);
    return search(tracking, picture, movers);
  }

  async function follow(picture: Picture): Promise<Point[] | null> {
    const { t } = picture;
    if (current.player && t - current.player.t > FORGET_MS) aimAt(current.spot);
    // A tap while the model runs starts tracking afresh, which this frame must not affect.
    const tracking = current;
    const pose = await find(tracking, picture);
    previousT = t;
    if (!pose) return null;

    const look = updatedLook(tracking.player?.look ?? pose.look, pose.look);
    tracking.player = { crop: pose.fit, look, t };
    tracking.attempts = 0;
    if (hasStayedPut(tracking, pose.fit, t)) aimAt(current.spot);
    return pose.joints;
  }

  function aimAt(spot: Point): void {
    current = { spot, attempts: 0 };
  }

  return { follow, aimAt };
}
