/** For some frames the pose model may take a player's back for their front, which swaps left and right. */
import { sumBy } from 'es-toolkit/math';
import { distance, type Point } from '../geometry';
import { HIP, middleOf, RIGHT, SHOULDER, twinOf } from '../pose/skeleton';

const TRUNK = [SHOULDER, SHOULDER + RIGHT, HIP, HIP + RIGHT];
const TIMES_NEARER = 2.5;

function trunkChange(from: Point[], to: Point[]): number {
  const [start, end] = [middleOf(from, HIP), middleOf(to, HIP)];
  return sumBy(TRUNK, (joint) =>
    distance({ x: from[joint].x + end.x - start.x, y: from[joint].y + end.y - start.y }, to[joint]),
  );
}

/** Nobody turns round between two frames. A real turn passes through side on, and is left alone. */
export function withSidesKept(previous: Point[], joints: Point[]): Point[] {
  if (joints[SHOULDER].x <= joints[SHOULDER + RIGHT].x) return joints;
  const swapped = joints.map((_, joint) => joints[twinOf(joint)]);
  return TIMES_NEARER * trunkChange(previous, swapped) < trunkChange(previous, joints)
    ? swapped
    : joints;
}
